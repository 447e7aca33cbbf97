import { once } from 'node:events';
import { WebSocket } from 'ws';

/** Connects to /live and resolves once the subscription to `channel` is confirmed. */
export async function connectLiveClient(serverUrl, channel, socketOptions) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/live`, socketOptions);
  await once(socket, 'open');
  socket.send(JSON.stringify({ subscribe: channel }));
  socket.send(JSON.stringify({ ping: true }));
  await once(socket, 'message');

  const messages = [];
  socket.on('message', (data) => messages.push(JSON.parse(data)));
  const closeCode = new Promise((resolve) => socket.once('close', resolve));
  return { socket, messages, closeCode };
}
