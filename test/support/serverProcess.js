import { fork } from 'node:child_process';
import { once } from 'node:events';

/**
 * Starts another server process on the database, media directory and current clock time of
 * `server`, a test server. `environment` overrides settings; `runsJobs` starts its job runner.
 */
export async function startServerProcess(server, { port = 0, environment, runsJobs = false } = {}) {
  const options = {
    environment: {
      ...server.environment,
      PUBLIC_URL: server.url,
      PORT: String(port),
      ...environment,
    },
    now: server.clock.now(),
    runsJobs,
  };
  const child = fork(new URL('serverProcessEntry.js', import.meta.url), [JSON.stringify(options)], {
    execArgv: [],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const exitEvent = once(child, 'exit');
  const [message] = await Promise.race([once(child, 'message'), exitEvent]);
  if (!message?.port) throw new Error(`The server process exited with code ${child.exitCode}.`);

  async function sendSignal(signal) {
    child.kill(signal);
    await exitEvent;
  }

  return {
    port: message.port,
    url: `http://127.0.0.1:${message.port}`,
    wasKilled: () => child.killed,
    stop: () => sendSignal('SIGTERM'),
    kill: () => sendSignal('SIGKILL'),
  };
}
