// Checks all that can be checked of the phone builds without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { run } from './lib/run.mjs';

const HERMES_FOLDERS = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };
const HERMESC = join(
  'node_modules/hermes-compiler/hermesc',
  HERMES_FOLDERS[process.platform],
  'hermesc',
);
const ICON_FONTS = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';

const read = path => readFileSync(path, 'utf8');
const manifestOf = folder => JSON.parse(read(join(folder, 'package.json')));
const fontsIn = folder => readdirSync(folder).filter(file => file.endsWith('.ttf'));

const nativePackages = Object.keys(manifestOf('.').dependencies).filter(name =>
  existsSync(join('node_modules', name, 'android')),
);
const linked = JSON.parse(execSync('npx react-native config')).dependencies;

const checkLinking = platform => {
  const missing = nativePackages.filter(name => !linked[name]?.platforms[platform]);
  assert.deepEqual(missing, [], `Not autolinked for ${platform}: ${missing}`);
};

const checkCodegen = async (platform, folder) => {
  const generator = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
  await run(`node ${generator} --path . --targetPlatform ${platform} --outputPath ${folder}`, {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const written = readdirSync(folder, { recursive: true }).join();
  const missing = nativePackages
    .map(name => manifestOf(join('node_modules', name)).codegenConfig?.name)
    .filter(spec => spec && !written.includes(spec));
  assert.deepEqual(missing, [], `No ${platform} code was generated for ${missing}`);
};

const compileBundle = async (platform, folder) => {
  const [bundle, bytecode] = [`${folder}/index.bundle`, `${folder}/index.hbc`];
  const options = `--dev false --minify false --entry-file index.js --assets-dest ${folder}`;
  await run(`npx react-native bundle --platform ${platform} ${options} --bundle-output ${bundle}`);
  await run(`${HERMESC} -w -O0 -emit-binary -out ${bytecode} ${bundle}`);
  return statSync(bytecode).size;
};

const checkProjects = () => {
  const { name } = JSON.parse(read('app.json'));
  const mentions = {
    'android/app/src/main/java/app/doublesbracket/MainActivity.kt': [`"${name}"`],
    [`ios/${name}/AppDelegate.swift`]: [`"${name}"`],
    [`ios/${name}/Info.plist`]: ['assets/fonts', ICON_FONTS].flatMap(fontsIn),
  };
  for (const [path, texts] of Object.entries(mentions)) {
    for (const text of texts) assert(read(path).includes(text), `${path} does not name ${text}`);
  }
};

checkProjects();
for (const platform of ['android', 'ios']) {
  const folder = `build/native/${platform}`;
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  checkLinking(platform);
  await checkCodegen(platform, folder);
  const megabytes = ((await compileBundle(platform, folder)) / 2 ** 20).toFixed(1);
  console.log(
    `${platform}: ${nativePackages.length} libraries linked, ${megabytes} MB of bytecode`,
  );
}
