const { fork } = require('node:child_process');

module.exports = async function startCallableServer() {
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
  process.env.CALLABLE_SERVER_PORT = port;
  server.unref();
  server.channel.unref();
};
