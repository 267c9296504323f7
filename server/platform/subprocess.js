// For work on a whole file at once. In a process of its own it holds up no
// door, and running out of memory ends only that process.
import { fork } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import { Refusal } from './errors.js';

const MAX_HEAP_MEGABYTES = 512;
const MAX_CALL_MS = 60_000;

/**
 * Starts the module at `url`, which calls `answerCalls`. Make one `call` at a
 * time. It throws `tooLarge` if the process runs out of memory or time.
 */
export function startSubprocess(url, tooLarge) {
  const child = fork(url, {
    execArgv: [`--max-old-space-size=${MAX_HEAP_MEGABYTES}`],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  const close = () => child.kill('SIGKILL');
  let failure;
  let settle = () => {};
  const fail = error => {
    failure ??= error;
    settle({ error: failure });
  };
  child.on('error', fail);
  child.on('exit', (code, signal) =>
    fail(signal ? tooLarge : new Error(`${url} ended with code ${code}`)),
  );
  child.on('message', message => settle(message));

  return {
    close,
    async call(name, input) {
      if (failure) throw failure;
      const timer = setTimeout(close, MAX_CALL_MS);
      const { output, refusal, error } = await new Promise(resolve => {
        settle = resolve;
        // If the process has gone, its exit says why.
        child.send({ name, input }, () => {});
      });
      clearTimeout(timer);
      if (refusal) throw new Refusal(...refusal);
      if (error) throw error;
      return output;
    },
  };
}

/** In the subprocess: answers each call with the function of that name. */
export function answerCalls(functions) {
  setPriority(constants.priority.PRIORITY_BELOW_NORMAL);
  process.on('message', async ({ name, input }) => {
    try {
      process.send({ output: await functions[name](input) });
    } catch (error) {
      const { statusCode, word, message } = error;
      const refusal = [statusCode, word, message];
      process.send(error instanceof Refusal ? { refusal } : { error });
    }
  });
}
