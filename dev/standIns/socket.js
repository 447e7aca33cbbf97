// A stand-in for the /live WebSocket. `emit(channel, message)` pushes an update to the app.

export function createSocketStandIn() {
  const openSockets = new Set();
  const deliverMessage = (socket, message) => socket.onmessage?.({ data: JSON.stringify(message) });

  function createSocket() {
    const socket = {
      channels: new Set(),
      send(data) {
        const { subscribe, ping } = JSON.parse(data);
        if (subscribe) socket.channels.add(subscribe);
        if (ping) setTimeout(() => deliverMessage(socket, { pong: true }));
      },
      close: () => openSockets.delete(socket),
    };
    openSockets.add(socket);
    setTimeout(() => socket.onopen?.());
    return socket;
  }

  createSocket.emit = (channel, message) => {
    for (const socket of openSockets) {
      if (socket.channels.has(channel)) deliverMessage(socket, { ...message, channel });
    }
  };
  return createSocket;
}
