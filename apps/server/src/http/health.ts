import { okSchema } from '@cotiza/domain/schemas';
import { sql } from 'drizzle-orm';
import type { Api } from './api';

export function healthRoutes({ anyone, services }: Api) {
  anyone(
    'GET /health',
    { summary: 'Whether the process is up', returns: okSchema },
    () => ({ ok: true }),
  );

  anyone(
    'GET /ready',
    { summary: 'Whether the database answers; 503 if not', returns: okSchema },
    async () => {
      await services.db.execute(sql`select 1`);
      return { ok: true };
    },
  );
}
