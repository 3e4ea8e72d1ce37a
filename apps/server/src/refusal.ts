import {
  FIELD_PROBLEMS,
  REFUSALS,
  type FieldCode,
  type FieldProblem,
  type RefusalBody,
  type RefusalCode,
} from '@cotiza/domain';

const MOST_FIELDS_NAMED = 20;

/** A clear no, with its status and code from the domain's table. Throwing one rolls back. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: RefusalBody;

  constructor(code: RefusalCode, details: Partial<RefusalBody> = {}) {
    const [status, message] = REFUSALS[code];
    super(message);
    this.status = status;
    this.body = { code, message, ...details };
  }
}

/** For `catch`: the caller gets the refusal, and the log its cause. */
export const refuseAs =
  (code: RefusalCode) =>
  (cause: unknown): never => {
    throw Object.assign(new Refusal(code), { cause });
  };

export function invalidFields(
  problems: readonly (FieldProblem & { message?: string })[],
) {
  const fields = problems
    .slice(0, MOST_FIELDS_NAMED)
    .map(({ path, code, message = FIELD_PROBLEMS[code] }) => ({
      path,
      code,
      message,
    }));
  return new Refusal('invalid_input', {
    fields,
    message: fields.map(field => `${field.path}: ${field.message}`).join('; '),
  });
}

export const invalidField = (path: string, code: FieldCode) =>
  invalidFields([{ path, code }]);

export function refuseProblems(problems: readonly FieldProblem[]) {
  if (problems.length > 0) throw invalidFields(problems);
}

export function found<Row>([row]: readonly Row[]): Row {
  if (row === undefined) throw new Refusal('not_found');
  return row;
}
