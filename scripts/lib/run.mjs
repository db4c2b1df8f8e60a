import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs a command line in the open, and resolves to whether it succeeded. */
export const attempt = async (command, options) => {
  console.log(`\n$ ${command}`);
  const [status] = await once(
    spawn(command, { shell: true, stdio: 'inherit', ...options }),
    'exit',
  );
  return status === 0;
};

/** Like `attempt`, but a failure ends this program too. */
export const run = async (command, options) => {
  if (await attempt(command, options)) return;
  console.error(`Failed: ${command}`);
  process.exit(1);
};
