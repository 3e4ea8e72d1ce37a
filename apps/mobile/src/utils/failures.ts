import {
  isFieldCode,
  type RefusalBody,
  type RefusalCode,
} from '@cotiza/domain';
import { t } from 'i18next';
import { fieldName } from '../i18n/texts';

/** A call that did not succeed. `offline` means that no answer came, so it may have got through. */
export class Failure extends Error {
  constructor(
    readonly code: RefusalCode | 'offline',
    readonly details: Partial<RefusalBody> = {},
  ) {
    super(code);
  }
}

export const failedWith = (
  error: unknown,
  ...codes: Failure['code'][]
): error is Failure => error instanceof Failure && codes.includes(error.code);

/** After these, nobody knows whether the server did what was asked. */
export const isUnanswered = (error: unknown) =>
  failedWith(error, 'offline', 'unavailable', 'internal');

/** For a form's error: the schemas' own messages are codes, and zod's have a type. */
export function describeFieldError(
  error: { type?: string; message?: string } | undefined,
) {
  if (!error) return undefined;
  const code = [error.message, error.type].find(
    text => text !== undefined && isFieldCode(text),
  );
  return t(`fieldProblem.${code ?? 'required'}`);
}

const isNamedField = (field: string): field is keyof typeof fieldName =>
  field in fieldName;

export function describeProblem({
  path,
  code,
}: {
  path: string;
  code: string;
}) {
  const [field = ''] = path.split('.');
  const problem = t(`fieldProblem.${isFieldCode(code) ? code : 'invalid'}`);
  return isNamedField(field) && code !== 'nothing_priced'
    ? `${t(`fieldName.${field}`)}: ${problem}`
    : problem;
}

function formatWait(seconds: number) {
  if (seconds < 60) return `${seconds} s`;
  return seconds <= 3600
    ? `${Math.ceil(seconds / 60)} min`
    : `${Math.ceil(seconds / 3600)} h`;
}

export function describeFailure(error: unknown) {
  if (!(error instanceof Failure)) return t('failure.internal');
  const { fields, attemptsLeft, retryAfterSeconds = 60 } = error.details;
  if (fields?.[0]) return describeProblem(fields[0]);
  return t(`failure.${error.code}`, {
    attemptsLeft,
    wait: formatWait(retryAfterSeconds),
  });
}
