import { fork } from 'node:child_process';

/**
 * Serves the HTTP functions of every test project from one process, at the Functions emulator's
 * paths. The emulator itself starts a process per function, which takes about a second each.
 * @returns {Promise<number>} The ephemeral port.
 */
export async function startCallableServer() {
  // The server's stdout holds a debug line per request. Failures go to its stderr.
  const server = fork('dev/scripts/serveCallables.js', {
    execArgv: [],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const { port } = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', (exitCode) =>
      reject(new Error(`The callable server exited with code ${exitCode}`)),
    );
  });
  server.unref();
  server.channel.unref();
  return port;
}
