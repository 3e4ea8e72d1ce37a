import { refusalSchema } from '@cotiza/domain/schemas';

const TIMEOUT_MS = 120_000;

/** Something the operator can act on, shown without a stack trace. */
export class OpsError extends Error {}

export async function callServer<Answer>(
  { url, key }: { url: string; key: string },
  route: `${string} /${string}`,
  body?: object,
) {
  const [method, path] = route.split(' ');
  const response = await fetch(url.replace(/\/+$/, '') + path, {
    method,
    headers: {
      authorization: `Bearer ${key}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch(() => {
    throw new OpsError(
      `No answer from ${url}. Start the server, or give its address with --url.`,
    );
  });
  const answer: unknown = await response.json().catch(() => undefined);
  if (response.ok && answer) return answer as Answer;

  const refusal = refusalSchema.safeParse(answer).data?.error;
  if (!refusal)
    throw new OpsError(
      `${url} answered ${response.status}, but not as Cotiza does. Check --url.`,
    );
  if (refusal.code === 'unauthorized')
    throw new OpsError("The key was refused. Set OPS_API_KEY to the server's.");
  throw new OpsError(`${refusal.message} (${refusal.code}).`);
}
