// A loopback TCP proxy that lets a test break the network between two of its own components.
import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * `target` holds the options of `net.connect`. With `dropsResponses`, a connection is closed as
 * soon as the target answers, so the request takes effect and the client never learns of it.
 */
export async function startTcpProxy(target, { dropsResponses = false } = {}) {
  const sockets = new Set();
  const droppedResponses = [];

  function trackSocket(socket, peer) {
    sockets.add(socket);
    socket.on('error', () => socket.destroy());
    socket.on('close', () => {
      sockets.delete(socket);
      peer.destroySoon();
    });
  }

  function dropResponse(client, data) {
    droppedResponses.push(String(data));
    client.destroy();
  }

  const listener = createServer({ noDelay: true }, (client) => {
    const upstream = connect({ ...target, noDelay: true });
    trackSocket(client, upstream);
    trackSocket(upstream, client);
    client.pipe(upstream);
    if (dropsResponses) upstream.once('data', (data) => dropResponse(client, data));
    else upstream.pipe(client);
  });

  const listenOnPort = (port) => once(listener.listen(port, '127.0.0.1'), 'listening');
  await listenOnPort(0);
  const { port } = listener.address();

  return {
    port,
    droppedResponses,
    /** Closes every connection and refuses new ones. */
    stop() {
      listener.close();
      for (const socket of sockets) socket.destroy();
    },
    async resume() {
      if (!listener.listening) await listenOnPort(port);
    },
  };
}
