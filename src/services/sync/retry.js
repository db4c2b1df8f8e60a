const FIRST_WAIT_MS = 500;
const LONGEST_WAIT_MS = { task: 10000, listener: 60000 };

// Uneven, so that a hall full of phones does not call again in the same instant.
const waitAfter = (failures, longest) =>
  Math.min(longest, FIRST_WAIT_MS * 2 ** failures) * (0.75 + Math.random() / 4);

/**
 * `run` starts `job` at once, or again after the run under way. A job that throws is repeated,
 * after longer and longer waits, until it succeeds or is stopped.
 */
export const keepTrying = (job, onError) => {
  let wanted = false;
  let running = false;
  let stopped = false;
  let failures = 0;
  let timer;

  const attempt = async () => {
    wanted = false;
    try {
      if (!stopped) await job();
      failures = 0;
    } catch (error) {
      if (stopped) return;
      timer = setTimeout(run, waitAfter(failures++, LONGEST_WAIT_MS.task));
      onError(error);
    }
    running = false;
    if (wanted) run();
  };

  const run = () => {
    clearTimeout(timer);
    wanted = true;
    if (running) return;
    running = true;
    Promise.resolve().then(attempt);
  };

  const stop = () => {
    stopped = true;
    clearTimeout(timer);
  };

  return { run, stop };
};

/** Listens to `source` again after an error, which Firestore does not. Returns the way to stop. */
export const keepListening = (source, onData, onError) => {
  let failures = 0;
  let stop;
  const start = () => {
    stop = source(
      data => {
        failures = 0;
        onData(data);
      },
      error => {
        const timer = setTimeout(start, waitAfter(failures++, LONGEST_WAIT_MS.listener));
        stop = () => clearTimeout(timer);
        onError(error);
      },
    );
  };
  start();
  return () => stop();
};
