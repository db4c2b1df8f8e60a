// Runs the linters and every test, starting the emulators for those that need them.
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import { ensureBrowser } from './lib/browser.mjs';
import { startEmulators } from './lib/emulators.mjs';
import { attempt } from './lib/run.mjs';

const REPORT = 'build/test-report.json';
const total = { passed: 0, failed: 0 };
const failures = [];

const check = async (command, env) => {
  if (!(await attempt(command, { env: { ...process.env, ...env } }))) failures.push(command);
};

const reportOf = async (command, env) => {
  rmSync(REPORT, { force: true });
  await check(command, env);
  return JSON.parse(readFileSync(REPORT));
};

const runJest = async (options, env) => {
  const report = await reportOf(`npx jest --json --outputFile ${REPORT} ${options}`, env);
  total.passed += report.numPassedTests;
  total.failed += report.numFailedTests + report.numRuntimeErrorTestSuites;
};

const runBrowserTests = async env => {
  const { stats } = await reportOf('npx playwright test --reporter list,json', {
    ...env,
    PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT,
  });
  total.passed += stats.expected;
  total.failed += stats.unexpected;
};

mkdirSync('build', { recursive: true });
await check('npm run lint');
await runJest('--selectProjects unit android ios');
await ensureBrowser();
const emulators = await startEmulators();
// A closed Firestore client can hold a retry timer for a minute.
await runJest('--runInBand --forceExit --selectProjects server', emulators.env);
await runBrowserTests(emulators.env);
await emulators.stop();

for (const command of failures) console.error(`Failed: ${command}`);
console.log(`\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = failures.length ? 1 : 0;
