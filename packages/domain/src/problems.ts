import { LIMITS } from './limits';

/** What can be wrong with one field, in the API's English. The app translates by code. */
export const FIELD_PROBLEMS = {
  required: 'This field is required',
  invalid: 'This value is not valid',
  too_small: 'This value is too small',
  too_big: 'This value is too large',
  too_many_decimals: 'Amounts take at most two decimals, quantities three',
  bad_characters: 'The text holds characters that cannot be stored',
  duplicate: 'This appears more than once',
  phone_invalid: 'A phone number has 10 digits',
  phone_not_dominican:
    'Not a Dominican number: it must start with 809, 829 or 849',
  outside_country: 'The point is outside the Dominican Republic',
  unknown_referral_code: 'No provider has this referral code',
  unknown_photo: 'Upload the photo first, and give the address that came back',
  unknown_item: 'The request has no such item',
  missing_line: 'Every item needs one line, priced or not in stock',
  price_required: 'A line in stock needs a price above zero',
  priced_but_out_of_stock: 'A line that is not in stock takes no price',
  more_than_asked: 'The offered quantity is above the one asked for',
  nothing_priced: 'A quote needs a priced line or a labour price',
  diagnosis_needs_labour: 'A diagnosis needs a labour price',
  labour_mismatch: 'labourDop differs from the sum of labourTasks',
  total_too_large: `The total is above the limit of DOP ${LIMITS.maxAmountDop}`,
  work_only: 'Only repair and service quotes take this',
  not_offered: 'This is not among the choices offered',
  fee_without_delivery: 'A delivery fee needs delivery among the fulfilments',
  in_the_past: 'This time has passed',
  ends_before_start: 'The end must come after the start',
  window_too_long: `A window lasts at most ${LIMITS.visitHours} hours`,
  above_charged: 'A refund cannot exceed what was charged and not yet refunded',
} as const;
export type FieldCode = keyof typeof FIELD_PROBLEMS;

export const isFieldCode = (text: string): text is FieldCode =>
  Object.keys(FIELD_PROBLEMS).includes(text);

export interface FieldProblem {
  /** Dotted, as in `lines.2.unitPriceDop`. */
  path: string;
  code: FieldCode;
}

/** Every refusal of the API: its HTTP status and English message. */
export const REFUSALS = {
  bad_request: [400, 'The request could not be read'],
  unauthorized: [401, 'A valid session or key is needed'],
  wrong_code: [401, 'The code is wrong or has expired'],
  insufficient_balance: [402, 'The balance does not cover the commission'],
  not_found: [404, 'Not found'],
  request_not_open: [409, 'The request is no longer open'],
  own_request: [409, 'This request was posted from your own phone number'],
  already_quoted: [409, 'You already have an active quote on this request'],
  wrong_state: [409, 'This is not possible in the current state'],
  version_conflict: [409, 'The quote has changed since this version'],
  quote_expired: [409, 'The quote has expired'],
  visit_not_done: [409, 'Record the visit before proposing extra work'],
  too_many_extras: [
    409,
    `At most ${LIMITS.pendingExtras} extras can be pending`,
  ],
  account_deleted: [
    409,
    'This number belongs to an account that is being deleted',
  ],
  too_large: [
    413,
    `The limit is ${LIMITS.jsonBodyBytes / 1024} KB of JSON or a photo of ${LIMITS.photoBytes / 1024 / 1024} MB`,
  ],
  invalid_input: [422, 'Some fields are not valid'],
  business_required: [422, 'A new number needs its business details'],
  idempotency_mismatch: [
    422,
    'This Idempotency-Key was used with another body',
  ],
  bad_photo: [
    422,
    'A photo must be a JPEG, PNG or WebP image of at most 50 megapixels',
  ],
  resend_too_soon: [429, 'Wait before asking for another code'],
  too_many_attempts: [429, 'Too many wrong codes'],
  too_many_messages: [429, 'Too many messages were sent'],
  rate_limited: [429, 'Too many requests'],
  internal: [500, 'Something went wrong on the server'],
  unavailable: [503, 'The service is unavailable; try again'],
  sms_unavailable: [503, 'The message could not be sent; try again'],
  payment_unavailable: [503, 'Card payments are unavailable; try again'],
} as const satisfies Record<string, readonly [number, string]>;
export type RefusalCode = keyof typeof REFUSALS;
