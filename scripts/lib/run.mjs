import { spawnSync } from 'node:child_process';

/** Runs a command line in the open and throws if it fails. */
export const run = (command, options) => {
  console.log(`\n$ ${command}`);
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit', ...options });
  if (status !== 0) throw new Error(`Failed: ${command}`);
};
