import type { IncomingHttpHeaders } from 'node:http';
import { isSameSecret, sign } from '../secrets';

const TIMESTAMP = 'cotiza-timestamp';
const SIGNATURE = 'cotiza-signature';
const TOLERANCE_SECONDS = 300;

const signatureOf = (secret: string, unixSeconds: string, body: string) =>
  sign(secret, `${unixSeconds}.${body}`);

/** The headers of a call to or from a gateway, whose body is this JSON. */
export function signedHeaders(secret: string, body: string, now: Date) {
  const unixSeconds = String(Math.floor(now.getTime() / 1000));
  return {
    'content-type': 'application/json',
    [TIMESTAMP]: unixSeconds,
    [SIGNATURE]: signatureOf(secret, unixSeconds, body),
  };
}

export function isFreshlySigned(
  secret: string,
  { headers, rawBody }: { headers: IncomingHttpHeaders; rawBody: string },
  now: Date,
) {
  const unixSeconds = String(headers[TIMESTAMP]);
  return (
    Math.abs(now.getTime() / 1000 - Number(unixSeconds)) <= TOLERANCE_SECONDS &&
    isSameSecret(
      String(headers[SIGNATURE]),
      signatureOf(secret, unixSeconds, rawBody),
    )
  );
}
