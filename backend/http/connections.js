/**
 * On closing, Node drops only the connections that are idle at that moment. It would go on waiting for
 * those that finish later and stay open, and for those that a browser opened in advance.
 */
export function dropIdleConnectionsOnClose(app) {
  const sockets = new Set();
  app.server.on('connection', (socket) => sockets.add(socket.once('close', () => sockets.delete(socket))));

  app.addHook('preClose', async () => {
    const timer = setInterval(() => {
      app.server.closeIdleConnections();
      for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
    }, 50).unref();
    app.server.once('close', () => clearInterval(timer));
  });
}
