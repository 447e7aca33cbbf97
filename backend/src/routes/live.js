// The WebSocket at /live. A client sends { "subscribe": channel } and then receives that channel's
// messages; { "ping": true } is answered with { "pong": true }.
import { WebSocketServer } from 'ws';
import { LIVE_CHANNELS, LIVE_NOTIFY_CHANNEL } from '../lib/liveMessages.js';

const MAX_MESSAGE_BYTES = 1024;
const MAX_BUFFERED_BYTES = 64 * 1024;
const HEARTBEAT_INTERVAL_MS = 30_000;
const MAX_MESSAGES_PER_HEARTBEAT = 30;
const MAX_CLIENTS = 20_000;
const POLICY_VIOLATION_CODE = 1008;
const PONG_MESSAGE = JSON.stringify({ pong: true });

function parseClientMessage(data) {
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
}

export function attachLiveSocket(httpServer, { databaseListener }) {
  const subscribersByChannel = new Map(LIVE_CHANNELS.map((channel) => [channel, new Set()]));
  // The frames received from each client since the last heartbeat.
  const frameCounts = new Map();

  const socketServer = new WebSocketServer({
    server: httpServer,
    path: '/live',
    maxPayload: MAX_MESSAGE_BYTES,
    clientTracking: false,
    // Without the listener no update would arrive; a refused client polls instead.
    verifyClient: (info, respond) =>
      respond(databaseListener.isConnected && frameCounts.size < MAX_CLIENTS, 503),
  });

  function countFrame(socket) {
    frameCounts.set(socket, frameCounts.get(socket) + 1);
    if (frameCounts.get(socket) > MAX_MESSAGES_PER_HEARTBEAT) socket.terminate();
  }

  function handleMessage(socket, data) {
    countFrame(socket);
    const message = parseClientMessage(data);
    const subscribers = subscribersByChannel.get(message?.subscribe);
    if (subscribers) subscribers.add(socket);
    else if (message?.ping) socket.send(PONG_MESSAGE);
    else
      socket.close(POLICY_VIOLATION_CODE, `subscribe must be one of: ${LIVE_CHANNELS.join(', ')}`);
  }

  function removeClient(socket) {
    frameCounts.delete(socket);
    for (const subscribers of subscribersByChannel.values()) subscribers.delete(socket);
  }

  function broadcastMessage(payload) {
    const data = Buffer.from(payload);
    for (const socket of subscribersByChannel.get(JSON.parse(payload).channel)) {
      if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
      else socket.send(data, { binary: false });
    }
  }

  function checkHeartbeats() {
    for (const [socket, frameCount] of frameCounts) {
      frameCounts.set(socket, 0);
      if (frameCount === 0) socket.terminate();
      else socket.ping();
    }
  }

  function disconnectClients() {
    for (const socket of frameCounts.keys()) socket.terminate();
  }

  socketServer.on('connection', (socket) => {
    frameCounts.set(socket, 1);
    socket.on('message', (data) => handleMessage(socket, data));
    socket.on('pong', () => countFrame(socket));
    // ws closes the connection itself after a protocol error, such as an oversized message.
    socket.on('error', () => {});
    socket.on('close', () => removeClient(socket));
  });
  databaseListener.on(LIVE_NOTIFY_CHANNEL, broadcastMessage);
  // Clients refetch when they reconnect, which recovers the messages missed in between.
  databaseListener.on('disconnect', disconnectClients);
  const heartbeatTimer = setInterval(checkHeartbeats, HEARTBEAT_INTERVAL_MS);

  return {
    close() {
      clearInterval(heartbeatTimer);
      socketServer.close();
      disconnectClients();
    },
  };
}
