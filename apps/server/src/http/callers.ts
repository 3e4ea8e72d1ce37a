import type { FastifyRequest } from 'fastify';
import { findSession, type Session } from '../auth/sessions';
import { isSameSecret } from '../secrets';
import type { Services } from '../services';

export type Caller =
  | { role: 'anyone' }
  | { role: 'customer' }
  | { role: 'operations' }
  | ({ role: 'provider' } & Session);
export type Role = Caller['role'];

export async function identifyCaller(
  services: Services,
  request: FastifyRequest,
): Promise<Caller> {
  const bearer = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!bearer) return { role: 'anyone' };
  if (isSameSecret(bearer, services.config.CUSTOMER_API_KEY))
    return { role: 'customer' };
  if (isSameSecret(bearer, services.config.OPS_API_KEY))
    return { role: 'operations' };
  const session = await findSession(services, bearer);
  return session ? { role: 'provider', ...session } : { role: 'anyone' };
}
