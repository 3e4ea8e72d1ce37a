// What happens to a job after its acceptance.
import {
  charge,
  commissionOf,
  endLooseWork,
  extrasIn,
  jobTotalOf,
  lose,
  refund,
} from './world';

const isAccepted = quote => quote.status === 'accepted';
const isReportable = quote => ['accepted', 'completed'].includes(quote.status);

const visitAction =
  (action, from, to, bodyFor = () => ({})) =>
  async (world, step) => {
    const fits = quote => isAccepted(quote) && from.includes(quote.visit);
    const quote = step.mostly(world.quotes, fits);
    await step.call(
      quote.provider,
      `POST /quotes/${quote.id}/visit/${action}`,
      bodyFor(world),
      { 409: !fits(quote) },
    );
    quote.visit = to;
  };

function tomorrow({ server }) {
  const inHours = hours =>
    new Date(+server.services.clock.now() + hours * 3_600_000).toISOString();
  return { startsAt: inHours(24), endsAt: inHours(26) };
}

export const scheduleVisit = visitAction(
  'schedule',
  ['proposed', 'scheduled', 'no_show'],
  'scheduled',
  tomorrow,
);
export const finishVisit = visitAction(
  'done',
  ['proposed', 'scheduled'],
  'done',
  () => ({ findings: 'Pastillas gastadas' }),
);
export const missVisit = visitAction('no-show', ['scheduled'], 'no_show');

export async function proposeExtra(world, step) {
  const fits = quote =>
    isAccepted(quote) &&
    quote.request.isRepair &&
    (quote.basis === 'firm' || quote.visit === 'done') &&
    extrasIn(quote, 'pending').length < 5;
  const quote = step.mostly(world.quotes, fits);
  const price = 1 + step.below(step.oneOf([600_00, 15_000_00]));
  const added =
    commissionOf(quote.terms, jobTotalOf(quote, price)) - quote.charged;
  const { id } = await step.call(
    quote.provider,
    `POST /quotes/${quote.id}/extras`,
    { title: 'Discos', labourDop: price / 100 },
    {
      402: added > 0 && added > quote.provider.balance,
      409: !fits(quote),
    },
  );
  quote.extras.push({
    id,
    quote,
    price,
    status: 'pending',
    endsOn: world.day + 3,
  });
}

const extraAction = (action, to) => async (world, step) => {
  const fits = extra => extra.status === 'pending' && isAccepted(extra.quote);
  const extra = step.mostly(
    world.quotes.flatMap(quote => quote.extras),
    fits,
  );
  const byShop = action === 'withdraw';
  const isRepeat = !byShop && extra.status === to;
  await step.call(
    byShop ? extra.quote.provider : world.server.customer,
    `POST ${byShop ? '' : '/customer'}/extras/${extra.id}/${action}`,
    {},
    { 409: !fits(extra) && !isRepeat },
  );
  extra.status = to;
  charge(extra.quote);
};

export const approveExtra = extraAction('approve', 'approved');
export const declineExtra = extraAction('decline', 'declined');
export const withdrawExtra = extraAction('withdraw', 'withdrawn');

export async function complete(world, step) {
  const quote = step.mostly(world.quotes, isAccepted);
  await step.call(
    quote.provider,
    `POST /quotes/${quote.id}/complete`,
    {},
    { 409: !isAccepted(quote) },
  );
  Object.assign(quote, { status: 'completed', daysToConfirm: 7 });
  endLooseWork(quote);
}

export async function confirm(world, step) {
  const fits = quote => quote.status === 'completed';
  const quote = step.mostly(
    world.quotes.filter(({ status }) => status !== 'confirmed'),
    fits,
  );
  await step.call(
    world.server.customer,
    `POST /customer/quotes/${quote.id}/confirm`,
    { stars: 1 + step.below(5) },
    { 409: !fits(quote) },
  );
  quote.status = 'confirmed';
}

export async function report(world, step) {
  const quote = step.mostly(world.quotes, isReportable);
  const { id } = await step.call(
    quote.provider,
    'POST /reports',
    { quoteId: quote.id, reason: 'wrong_info', text: 'No coincide' },
    { 409: !isReportable(quote) },
  );
  world.reports.push({ id, quote, statusBefore: quote.status, open: true });
  quote.status = 'disputed';
}

function undo(quote) {
  lose(quote);
  quote.request.status = 'closed';
}

export async function resolveReport(world, step) {
  const filed = step.mostly(world.reports, ({ open }) => open);
  const { quote } = filed;
  const outcome = step.oneOf(['resume', 'resume', 'void']);
  const left = quote.charged - quote.refunded;
  const amount =
    outcome === 'resume'
      ? step.oneOf([0, Math.floor(left / 3), left, left + 1])
      : undefined;
  await step.call(
    world.server.ops,
    `POST /ops/reports/${filed.id}/resolve`,
    { outcome, refundDop: amount && amount / 100, note: 'Revisado' },
    {
      409: !filed.open,
      422: amount > left,
    },
  );
  filed.open = false;
  if (outcome === 'void') return undo(quote);
  quote.status = filed.statusBefore;
  refund(quote, amount);
}

export async function voidJob(world, step) {
  const quote = step.mostly(world.quotes, isReportable);
  await step.call(
    world.server.ops,
    `POST /ops/quotes/${quote.id}/void`,
    { note: 'Anulado' },
    { 409: !isReportable(quote) },
  );
  undo(quote);
}
