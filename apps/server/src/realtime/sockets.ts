import type { Server as HttpServer } from 'node:http';
import {
  matchesFilter,
  type FeedFilter,
  type SocketEvents,
} from '@cotiza/domain';
import { Server } from 'socket.io';
import { findSession } from '../auth/sessions';
import { alertsOf, findProvider } from '../providers/providers';
import type { Services } from '../services';
import type { Announcement } from './announcements';
import type { RelayEvents } from './relay';

interface Listener {
  providerId: string;
  tokenHash: string;
  alerts: FeedFilter | null;
}

type Sockets = Server<
  Record<string, never>,
  SocketEvents,
  RelayEvents,
  Listener
>;

async function identify(
  services: Services,
  token: unknown,
): Promise<Listener | null> {
  const session =
    typeof token === 'string' ? await findSession(services, token) : null;
  return (
    session && {
      ...session,
      alerts: alertsOf(await findProvider(services.db, session.providerId)),
    }
  );
}

/** Every server hears every announcement, so each tells only its own phones. */
function deliver(io: Sockets, announcement: Announcement) {
  const listeners = io.of('/').sockets;
  switch (announcement.kind) {
    case 'requestPosted': {
      const { request } = announcement;
      const matching = [...listeners.values()]
        .filter(
          ({ data }) => data.alerts && matchesFilter(request, data.alerts),
        )
        .map(socket => socket.id);
      // One broadcast is encoded once. With no rooms named it would go to everyone.
      if (matching.length > 0)
        io.local
          .to(matching)
          .emit('request:new', { requestId: request.id, status: 'open' });
      return;
    }
    case 'quoteChanged': {
      const provider = io.local.to(announcement.providerId);
      if (announcement.hint.event === 'quote_accepted')
        provider.emit('quote:accepted', announcement.hint);
      provider.emit('quote:status', announcement.hint);
      return;
    }
    case 'walletChanged': {
      const { providerId, transactionId, status } = announcement;
      io.local.to(providerId).emit('wallet:updated', { transactionId, status });
      return;
    }
    case 'alertsChanged':
      for (const socket of listeners.values()) {
        if (socket.data.providerId === announcement.providerId)
          socket.data.alerts = announcement.alerts;
      }
      return;
    case 'sessionEnded':
      io.local.in(announcement.tokenHash).disconnectSockets(true);
  }
}

export function serveSockets(http: HttpServer, services: Services) {
  const io: Sockets = new Server(http, {
    serveClient: false,
    maxHttpBufferSize: 4096,
  });
  // Each socket would keep the HTTP request that opened it.
  io.engine.on('connection', (connection: { request: unknown }) => {
    connection.request = null;
  });
  io.use((socket, next) => {
    identify(services, socket.handshake.auth.token).then(
      listener => {
        if (!listener) return next(new Error('unauthorized'));
        socket.data = listener;
        next();
      },
      // A phone retries after a closed transport, and gives up after a refusal.
      () => socket.conn.close(),
    );
  });
  io.on(
    'connection',
    socket => void socket.join([socket.data.providerId, socket.data.tokenHash]),
  );
  services.announcer.on('committed', announcements => {
    for (const announcement of announcements) deliver(io, announcement);
  });
  // Phones reconnect by themselves, show their token again and refetch.
  services.announcer.on('gap', () => {
    for (const socket of io.of('/').sockets.values()) socket.conn.close();
  });
  return io;
}
