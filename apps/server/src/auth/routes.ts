import {
  codeRequestSchema,
  codeSentSchema,
  okSchema,
  signedInSchema,
  verificationSchema,
} from '@cotiza/domain/schemas';
import type { Api } from '../http/api';
import { redeemCode, sendCode } from './codes';
import { endSession } from './sessions';
import { signIn } from './signIn';

export function authRoutes({ anyone, provider, services }: Api) {
  anyone(
    'POST /auth/sms/request',
    {
      summary: 'Send a sign-in code',
      body: codeRequestSchema,
      returns: codeSentSchema,
    },
    ({ body }) => sendCode(services, body.phone),
  );

  anyone(
    'POST /auth/sms/verify',
    {
      summary: 'Sign in or sign up with the code',
      body: verificationSchema,
      returns: signedInSchema,
    },
    ({ body }) =>
      redeemCode(services, body.phone, body.code, tx => signIn(tx, body)),
  );

  provider(
    'POST /auth/sign-out',
    { summary: 'End this session', returns: okSchema },
    async ({ tokenHash, change }) => {
      await change(tx => endSession(tx, tokenHash));
      return { ok: true };
    },
  );
}
