import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

/** Starts the production build of the server and resolves once it is healthy. */
export async function startServerProcess(
  variables: Record<string, string>,
  onOutput: (output: string) => void = console.log,
) {
  const child = spawn(process.execPath, ['server/dist/main.js'], {
    env: { ...process.env, ...variables },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  child.stdout.setEncoding('utf8').on('data', onOutput);
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const closed = once(child, 'close').finally(() => process.off('exit', killChild));

  while (!(await fetch(`http://127.0.0.1:${variables.PORT}/health`).catch(() => null))?.ok) {
    if (child.exitCode !== null) {
      throw new Error(`The server exited with code ${child.exitCode}. Has "npm run build" been run?`);
    }
    await sleep(100);
  }
  return {
    pid: child.pid,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}
