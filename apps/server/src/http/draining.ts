import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const SWEEP_MS = 100;

/**
 * Has a closing server wait only for the calls under way. Node would also wait on a connection kept
 * alive after its answer, one that has asked nothing yet, and a WebSocket whose phone is out of reach.
 */
export function drainOnClose(app: FastifyInstance) {
  const { server } = app;
  const connections = new Set<Socket>();
  const upgraded = new WeakSet<object>();
  server.on('connection', socket => {
    connections.add(socket);
    socket.once('close', () => connections.delete(socket));
  });
  server.on('upgrade', (_request, socket) => upgraded.add(socket));

  function dropThoseWithNoCall() {
    server.closeIdleConnections();
    for (const socket of connections)
      if (socket.bytesRead === 0 || upgraded.has(socket)) socket.destroy();
  }

  app.addHook('preClose', done => {
    const sweep = setInterval(dropThoseWithNoCall, SWEEP_MS).unref();
    server.once('close', () => clearInterval(sweep));
    done();
  });
}
