import { once } from 'node:events';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Server } from 'socket.io';
import type { Announcement, Announcer } from './announcements';

export interface RelayEvents {
  committed(announcements: Announcement[]): void;
}

/** The adapter takes one connection to listen on. It neither gives a dead one back nor says when it has a new one. */
function lendToAdapter(pool: pg.Pool, onListening: () => void) {
  async function connect() {
    const client = await pool.connect();
    client.once('error', () => client.release(true));
    // The adapter's LISTEN is the first query on it.
    client.once('drain', onListening);
    return client;
  }
  return { connect, query: pool.query.bind(pool) } as pg.Pool;
}

/** Passes announcements between the servers on one PostgreSQL. Resolves once this server hears the others. */
export async function relayAnnouncements(
  io: Pick<
    Server<never, never, RelayEvents>,
    'adapter' | 'on' | 'serverSideEmit'
  >,
  pool: pg.Pool,
  announcer: Announcer,
  errorHandler: (error: Error) => void,
) {
  const lent = lendToAdapter(pool, () => announcer.emit('gap'));
  io.adapter(createAdapter(lent, { errorHandler }));
  io.on('committed', announcements =>
    announcer.emit('committed', announcements, 'relayed'),
  );
  announcer.on('committed', (announcements, relayed) => {
    if (!relayed) io.serverSideEmit('committed', announcements);
  });
  await once(announcer, 'gap');
}
