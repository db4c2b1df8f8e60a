import { execSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, realpathSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const HOST = '127.0.0.1';
const PROJECT = 'demo-doubles';
const READY = 'All emulators ready';
const WINDOWS = process.platform === 'win32';

const works = command => spawnSync(command, { shell: true, stdio: 'ignore' }).status === 0;

const freePorts = async count => {
  const servers = Array.from({ length: count }, () => createServer().listen(0, HOST));
  await Promise.all(servers.map(server => once(server, 'listening')));
  const ports = servers.map(server => server.address().port);
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
};

/** A copy of what is deployed, so that runs share no files and their logs go when they end. */
const stageProject = ([auth, firestore, functions, websocketPort, ...others]) => {
  execSync('npm run --silent build', { cwd: 'functions', stdio: 'inherit' });
  // A short name: the emulators make sockets in here, and macOS limits their paths.
  const folder = realpathSync(mkdtempSync(join(tmpdir(), 'emu-')));
  for (const path of ['firestore.rules', 'functions/package.json', 'functions/build']) {
    cpSync(path, join(folder, path), { recursive: true });
  }
  const packages = 'functions/node_modules';
  symlinkSync(resolve(packages), join(folder, packages), 'junction');

  const at = port => ({ host: HOST, port });
  const [hub, logging, eventarc, tasks] = others.map(at);
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      ...{ hub, logging, eventarc, tasks },
      auth: at(auth),
      firestore: { ...at(firestore), websocketPort },
      functions: at(functions),
      ui: { enabled: false },
    },
  };
  writeFileSync(join(folder, 'firebase.json'), JSON.stringify(config));
  return folder;
};

const launch = folder => {
  const installed = works(WINDOWS ? 'where firebase' : 'command -v firebase');
  const firebase = installed ? 'firebase' : 'npx --yes firebase-tools@14.27.0';
  return spawn(`${firebase} emulators:start --only auth,firestore,functions --project ${PROJECT}`, {
    cwd: folder,
    shell: true,
    // A group of their own gets one interrupt, from us. A second would leave Java running.
    detached: !WINDOWS,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      // Otherwise each simultaneous call gets a process of its own, where it cannot take turns.
      FUNCTIONS_EMULATOR_PARALLEL: '1',
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      TMPDIR: folder,
    },
  });
};

/**
 * Starts the Auth, Firestore and Functions emulators on free loopback ports. `settings` point the
 * app at them, through `serveApp`; `env` points tests and the Admin SDK at them.
 */
export const startEmulators = async () => {
  if (!works('java -version')) {
    throw new Error('Java is missing: Firebase’s emulators need Java 11 or newer on the PATH.');
  }
  const ports = await freePorts(8);
  const folder = stageProject(ports);
  const child = launch(folder);
  const removeFolder = () => rmSync(folder, { recursive: true, force: true, maxRetries: 3 });
  const closed = once(child, 'close').then(removeFolder);

  let interrupted = false;
  const interrupt = () => {
    if (interrupted || child.exitCode !== null) return;
    interrupted = true;
    if (WINDOWS) works(`taskkill /pid ${child.pid} /t /f`);
    else process.kill(-child.pid, 'SIGINT');
  };
  const stop = () => {
    interrupt();
    return closed;
  };
  process.once('exit', () => {
    interrupt();
    removeFolder();
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stop().then(() => process.exit(130)));
  }

  let output = '';
  const ready = new Promise(done => {
    const collect = text => {
      if (!output.includes(READY)) output += text;
      if (output.includes(READY)) done();
    };
    child.stdout.on('data', collect);
    child.stderr.on('data', collect);
  });
  await Promise.race([ready, closed]);
  // The emulators report ready even when the functions did not load.
  if (!output.includes(READY) || !output.includes('updateSession')) {
    await stop();
    throw new Error(`Firebase’s emulators failed to start:\n${output.trim()}`);
  }

  const settings = { EMULATOR_HOST: HOST, EMULATOR_PORTS: ports.slice(0, 3).join() };
  const env = {
    ...settings,
    FIRESTORE_EMULATOR_HOST: `${HOST}:${ports[1]}`,
    GCLOUD_PROJECT: PROJECT,
    METADATA_SERVER_DETECTION: 'none',
  };
  return { settings, env, stop };
};
