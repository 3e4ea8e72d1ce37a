import { expect, test } from 'vitest';
import {
  EXTRA_MOVES,
  EXTRA_STATES,
  isWon,
  QUOTE_MOVES,
  QUOTE_STATES,
  QUOTE_TABS,
  VISIT_MOVES,
  VISIT_STATES,
} from '../src';

const nextStates = (moves, state) =>
  [
    ...new Set(
      Object.values(moves)
        .filter(move => move.from.includes(state))
        .map(move => move.to),
    ),
  ]
    .sort()
    .join(' ');

test.each([
  [
    'quote',
    QUOTE_MOVES,
    QUOTE_STATES,
    {
      sent: 'accepted expired lost sent withdrawn',
      accepted: 'completed disputed lost',
      disputed: 'accepted completed lost',
      completed: 'confirmed disputed lost',
      confirmed: '',
      lost: '',
      expired: '',
      withdrawn: '',
    },
  ],
  [
    'visit',
    VISIT_MOVES,
    VISIT_STATES,
    {
      proposed: 'cancelled done scheduled',
      scheduled: 'cancelled done no_show scheduled',
      no_show: 'cancelled scheduled',
      done: '',
      cancelled: '',
    },
  ],
  [
    'extra',
    EXTRA_MOVES,
    EXTRA_STATES,
    {
      pending: 'approved declined expired withdrawn',
      approved: '',
      declined: '',
      withdrawn: '',
      expired: '',
    },
  ],
])('a %s moves only as the rules say', (_, moves, states, expected) => {
  expect(
    Object.fromEntries(states.map(state => [state, nextStates(moves, state)])),
  ).toEqual(expected);
});

test('every status is on exactly one tab', () => {
  expect(Object.values(QUOTE_TABS).flat().sort()).toEqual(
    QUOTE_STATES.toSorted(),
  );
});

test('a quote closes with a reason, and only then', () => {
  for (const move of Object.values(QUOTE_MOVES))
    expect('closedReason' in move).toBe(QUOTE_TABS.closed.includes(move.to));
});

test('only the customer makes a quote won, and only operations undo a completed or disputed one', () => {
  for (const { from, to, actor } of Object.values(QUOTE_MOVES)) {
    if (isWon(to) && !from.every(isWon)) expect(actor).toBe('customer');
    if (!isWon(to) && (from.includes('completed') || from.includes('disputed')))
      expect(actor).toBe('operations');
  }
});
