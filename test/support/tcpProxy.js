import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { LOOPBACK_HOST } from '../../dev/backend/environments.js';

/**
 * Starts a loopback TCP proxy in front of `targetPort`. `disconnect` resets every connection and
 * refuses new ones; `pause` accepts connections but forwards nothing; `reconnect` undoes both.
 */
export async function startTcpProxy(targetPort) {
  const sockets = new Set();
  let mode = 'forwarding';

  function forwardData(source, destination) {
    sockets.add(source);
    source.on('data', (data) => destination.write(data));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
    if (mode === 'paused') source.pause();
  }

  const server = createServer((clientSocket) => {
    if (mode === 'disconnected') {
      clientSocket.resetAndDestroy();
      return;
    }
    const targetSocket = connect(targetPort, LOOPBACK_HOST);
    forwardData(clientSocket, targetSocket);
    forwardData(targetSocket, clientSocket);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  function setMode(nextMode, updateSocket) {
    mode = nextMode;
    sockets.forEach(updateSocket);
  }

  const destroySockets = () => setMode('disconnected', (socket) => socket.destroy());

  return {
    port: server.address().port,
    disconnect: destroySockets,
    pause: () => setMode('paused', (socket) => socket.pause()),
    reconnect: () => setMode('forwarding', (socket) => socket.resume()),
    async close() {
      destroySockets();
      await once(server.close(), 'close');
    },
  };
}
