import type { ClosedReason, EventType } from './catalog';

export const QUOTE_STATES = [
  'sent',
  'accepted',
  'disputed',
  'completed',
  'confirmed',
  'lost',
  'expired',
  'withdrawn',
] as const;
export type QuoteState = (typeof QUOTE_STATES)[number];

export const VISIT_STATES = [
  'proposed',
  'scheduled',
  'done',
  'no_show',
  'cancelled',
] as const;
export type VisitState = (typeof VISIT_STATES)[number];

export const EXTRA_STATES = [
  'pending',
  'approved',
  'declined',
  'withdrawn',
  'expired',
] as const;
export type ExtraState = (typeof EXTRA_STATES)[number];

export const ACTORS = ['provider', 'customer', 'operations', 'system'] as const;
export type Actor = (typeof ACTORS)[number];

export interface Move<State> {
  from: readonly State[];
  to: State;
  actor: Actor;
  event: EventType;
  closedReason?: ClosedReason;
}

const table =
  <State>() =>
  <Name extends string>(moves: Record<Name, Move<State>>) =>
    moves;

// prettier-ignore
export const QUOTE_MOVES = table<QuoteState>()({
  edit:            { from: ['sent'],                  to: 'sent',      actor: 'provider',   event: 'quote_edited' },
  withdraw:        { from: ['sent'],                  to: 'withdrawn', actor: 'provider',   event: 'quote_withdrawn', closedReason: 'withdrawn' },
  accept:          { from: ['sent'],                  to: 'accepted',  actor: 'customer',   event: 'quote_accepted' },
  lose:            { from: ['sent'],                  to: 'lost',      actor: 'customer',   event: 'quote_lost', closedReason: 'other_quote_accepted' },
  expire:          { from: ['sent'],                  to: 'expired',   actor: 'system',     event: 'quote_expired', closedReason: 'expired' },
  cancel:          { from: ['sent', 'accepted'],      to: 'lost',      actor: 'customer',   event: 'quote_cancelled', closedReason: 'request_cancelled' },
  complete:        { from: ['accepted'],              to: 'completed', actor: 'provider',   event: 'quote_completed' },
  confirm:         { from: ['completed'],             to: 'confirmed', actor: 'customer',   event: 'quote_confirmed' },
  autoConfirm:     { from: ['completed'],             to: 'confirmed', actor: 'system',     event: 'quote_auto_confirmed' },
  report:          { from: ['accepted', 'completed'], to: 'disputed',  actor: 'provider',   event: 'quote_disputed' },
  resumeAccepted:  { from: ['disputed'],              to: 'accepted',  actor: 'operations', event: 'quote_resumed' },
  resumeCompleted: { from: ['disputed'],              to: 'completed', actor: 'operations', event: 'quote_resumed' },
  void:            { from: ['accepted', 'completed', 'disputed'], to: 'lost', actor: 'operations', event: 'quote_voided', closedReason: 'voided' },
});
export type QuoteMove = keyof typeof QUOTE_MOVES;

// prettier-ignore
export const VISIT_MOVES = table<VisitState>()({
  schedule:   { from: ['proposed'],                         to: 'scheduled', actor: 'provider', event: 'visit_scheduled' },
  reschedule: { from: ['scheduled', 'no_show'],             to: 'scheduled', actor: 'provider', event: 'visit_rescheduled' },
  finish:     { from: ['proposed', 'scheduled'],            to: 'done',      actor: 'provider', event: 'visit_done' },
  noShow:     { from: ['scheduled'],                        to: 'no_show',   actor: 'provider', event: 'visit_no_show' },
  cancel:     { from: ['proposed', 'scheduled', 'no_show'], to: 'cancelled', actor: 'provider', event: 'visit_cancelled' },
});
export type VisitMove = keyof typeof VISIT_MOVES;

// prettier-ignore
export const EXTRA_MOVES = table<ExtraState>()({
  approve:  { from: ['pending'], to: 'approved',  actor: 'customer', event: 'extra_approved' },
  decline:  { from: ['pending'], to: 'declined',  actor: 'customer', event: 'extra_declined' },
  withdraw: { from: ['pending'], to: 'withdrawn', actor: 'provider', event: 'extra_withdrawn' },
  expire:   { from: ['pending'], to: 'expired',   actor: 'system',   event: 'extra_expired' },
});
export type ExtraMove = keyof typeof EXTRA_MOVES;

export const allows = <State>(move: Move<State>, state: State) =>
  move.from.includes(state);

export const QUOTE_TABS = {
  sent: ['sent'],
  accepted: ['accepted', 'disputed'],
  completed: ['completed', 'confirmed'],
  closed: ['lost', 'expired', 'withdrawn'],
} as const satisfies Record<string, readonly QuoteState[]>;
export type QuoteTab = keyof typeof QUOTE_TABS;

/** While a quote is in one of these, the two parties see each other's contact. */
export const WON_STATES: readonly QuoteState[] = [
  ...QUOTE_TABS.accepted,
  ...QUOTE_TABS.completed,
];
export const isWon = (state: QuoteState) => WON_STATES.includes(state);

/** These free the provider to quote again, and are left out of a request's count. */
export const RETRACTED_STATES: readonly QuoteState[] = ['withdrawn', 'expired'];

/** Visits and extras can be acted on in this state alone. */
export const isUnderWay = (state: QuoteState) => state === 'accepted';

/** A diagnosis has to have happened before its repair can be proposed. */
export const awaitsDiagnosis = (quote: {
  basis: string;
  visit: { status: VisitState } | null;
}) =>
  quote.basis === 'diagnosis' &&
  quote.visit !== null &&
  quote.visit.status !== 'done';
