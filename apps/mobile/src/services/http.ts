import { REFUSALS, type RefusalBody, type RefusalCode } from '@cotiza/domain';
import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';
import { Failure } from '../utils/failures';
import { SERVER_URL } from './serverUrl';

const TIMEOUT_MS = 20_000;

const client = axios.create({ baseURL: SERVER_URL, timeout: TIMEOUT_MS });

let session: { token: string; onEnded: () => void } | null = null;

export function authorise(next: typeof session) {
  session = next;
}

const authHeaders = (): Record<string, string> =>
  session ? { Authorization: `Bearer ${session.token}` } : {};

function toFailure({ response }: AxiosError<{ error?: RefusalBody } | null>) {
  if (!response) return new Failure('offline');
  const refusal = response.data?.error;
  // Anything else came from a proxy or a captive portal, not from our server.
  return refusal && refusal.code in REFUSALS
    ? new Failure(refusal.code as RefusalCode, refusal)
    : new Failure('unavailable');
}

export async function call<Answer>(
  config: AxiosRequestConfig,
): Promise<Answer> {
  const caller = session;
  try {
    const { data } = await client.request<Answer>({
      ...config,
      headers: { ...authHeaders(), ...config.headers },
    });
    if (typeof data === 'string') throw new Failure('offline');
    return data;
  } catch (error) {
    if (!axios.isAxiosError<{ error?: RefusalBody } | null>(error)) throw error;
    const failure = toFailure(error);
    if (failure.code === 'unauthorized' && caller === session)
      caller?.onEnded();
    throw failure;
  }
}

export const get = <Answer>(
  url: string,
  params?: object,
  signal?: AbortSignal,
) => call<Answer>({ url, params, signal });

export const post = <Answer>(
  url: string,
  data: object = {},
  idempotencyKey?: string,
) =>
  call<Answer>({
    method: 'POST',
    url,
    data,
    headers: idempotencyKey ? { 'Idempotency-Key': idempotencyKey } : {},
  });

export const patch = <Answer>(url: string, data: object) =>
  call<Answer>({ method: 'PATCH', url, data });
