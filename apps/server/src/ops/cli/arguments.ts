import {
  formatAmount,
  parseAmount,
  toDop,
  type TypingProblem,
} from '@cotiza/domain';
import { idField } from '@cotiza/domain/schemas';
import { InvalidArgumentError } from 'commander';

const ADVICE: Partial<Record<TypingProblem, string>> = {
  negative: 'It cannot be negative.',
  too_many_decimals: 'Use at most two decimals.',
  too_large: 'It is above the limit.',
};

/** Zero is allowed: no commission and no minimum are both valid terms. */
export function amountArgument(text: string) {
  // A shell turns RD$150 into RD50, which would pass for an amount.
  if (/^\s*rd[\d.,]/i.test(text))
    throw new InvalidArgumentError(
      'Leave RD$ out: the shell takes $ and a digit for a variable.',
    );
  const typed = parseAmount(text);
  if (typed.ok) return toDop(typed.value);
  if (typed.problem === 'zero') return 0;
  throw new InvalidArgumentError(
    typed.readings
      ? `The point is ambiguous. Write ${typed.readings.map(formatAmount).join(' or ')}.`
      : (ADVICE[typed.problem] ?? 'Write a number, such as 1,250.50.'),
  );
}

export const percentArgument = (text: string) =>
  amountArgument(text.replace(/%\s*$/, ''));

export function idArgument(text: string) {
  const id = idField.safeParse(text.trim()).data;
  if (!id)
    throw new InvalidArgumentError('Give the whole id, as the lists show it.');
  return id;
}
