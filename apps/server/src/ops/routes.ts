import { idField } from '@cotiza/domain';
import * as z from 'zod';
import type { Api } from '../http/api';
import { readTogether } from '../services';
import { reconcile } from './reconciliation';

const reconciliationSchema = z.object({
  ok: z.boolean(),
  problems: z.array(z.object({ problem: z.string(), id: idField })),
});

export function opsRoutes({ operations, services }: Api) {
  operations(
    'GET /ops/reconciliation',
    { summary: 'Check the books', returns: reconciliationSchema },
    () => readTogether(services, reconcile),
  );
}
