import {
  dayOf,
  feeCredit,
  formatCentavos,
  formatDop,
  formatPhone,
  isShort,
  jobPartsOf,
  lineTotal,
  type ProviderQuote,
} from '@cotiza/domain';
import { t } from 'i18next';
import { writeDay } from '../dates';
import { joinFacts, wordedFor, writeQuantity, writeVehicle } from '../wording';
import {
  billOf,
  writeRate,
  writeSupplied,
  type Bill,
  type BillLine,
} from './bill';

// These texts may reach the customer, so they say nothing of the commission.

type Text = string | false | null | undefined;

const lines = (...texts: Text[]) => texts.filter(Boolean).join('\n');
const paragraphs = (...texts: Text[]) => texts.filter(Boolean).join('\n\n');
const headed = (title: string, texts: Text[]) =>
  texts.length > 0 && lines(title.toUpperCase(), ...texts);

function writeItem({ item, line }: BillLine) {
  const remarks = [
    line.substitute && t('line.substitute'),
    line.brand,
    line.condition && t(`condition.${line.condition}`),
    isShort(item, line) && t('picking.asked', { asked: writeQuantity(item) }),
  ].filter(Boolean);
  return remarks.length > 0
    ? `${item.name} (${remarks.join(', ')})`
    : item.name;
}

const writeUnstocked = ({ item }: BillLine) =>
  `${item.name}, ${writeQuantity(item)}`;

const writeBill = (bill: Bill) => [
  ...bill.priced.map(
    entry =>
      `• ${writeItem(entry)}, ${writeRate(entry)}: ${formatCentavos(lineTotal(entry.item, entry.line))}`,
  ),
  ...bill.charges.map(
    ({ label, amount }) => `• ${label}: ${formatCentavos(amount)}`,
  ),
  ...bill.unstocked.map(
    entry => `✗ ${writeUnstocked(entry)} (${t('line.notInStock')})`,
  ),
];

const writeSubject = ({ request: { title, vehicle } }: ProviderQuote) =>
  lines(title, vehicle && joinFacts(writeVehicle(vehicle), vehicle.engine));

const writeTotal = (quote: ProviderQuote) =>
  `${t('common.total')} (${t('common.taxIncluded')}): ${formatDop(quote.jobTotalDop)}`;

export function writePickingList(
  quote: ProviderQuote,
  picked: ReadonlySet<string>,
) {
  const { priced, unstocked } = billOf(quote);
  const { customerContact: contact, chosenFulfilment: way } = quote;
  return paragraphs(
    lines(
      writeSubject(quote),
      contact && joinFacts(contact.name, formatPhone(contact.phone)),
      way &&
        joinFacts(t(`job.chosen.${way}`), way !== 'pickup' && contact?.address),
    ),
    headed(
      t('picking.title'),
      priced.map(
        entry =>
          `${picked.has(entry.item.id) ? '☑' : '☐'} ${writeSupplied(entry)} · ${writeItem(entry)}`,
      ),
    ),
    headed(
      t('line.notInStock'),
      unstocked.map(entry => `✗ ${writeUnstocked(entry)}`),
    ),
    writeTotal(quote),
  );
}

export function writeJobRecord(
  quote: ProviderQuote,
  businessName: string | undefined,
) {
  const {
    visit,
    extras,
    acceptedAt,
    completedAt,
    warrantyUntil,
    warrantyDays,
  } = quote;
  const credit = feeCredit(jobPartsOf(quote));
  const dated = (label: string, instant: string | null) =>
    instant && `${label}: ${writeDay(dayOf(instant), 'fullDate')}`;
  const listed = (status: 'pending' | 'declined') =>
    headed(
      t(`record.${status}`),
      extras
        .filter(extra => extra.status === status)
        .map(extra => `– ${extra.title} (${formatDop(extra.totalDop)})`),
    );
  return paragraphs(
    lines(
      businessName,
      writeSubject(quote),
      dated(t('quoteState.accepted'), acceptedAt),
      dated(t('quoteState.completed'), completedAt),
    ),
    visit?.findings && headed(t('visit.findings'), [visit.findings]),
    headed(
      quote.basis === 'diagnosis'
        ? t('record.diagnosis', wordedFor(quote.request))
        : t('quote.title'),
      writeBill(billOf(quote)),
    ),
    ...extras
      .filter(extra => extra.status === 'approved')
      .map(extra =>
        lines(
          `${t('record.approved').toUpperCase()}: ${extra.title}`,
          ...writeBill(billOf(extra)),
        ),
      ),
    lines(
      credit > 0 && `• ${t('send.visitCredit')}: ${formatCentavos(-credit)}`,
      writeTotal(quote),
      warrantyUntil
        ? t('job.warrantyUntil', { day: writeDay(warrantyUntil, 'fullDate') })
        : Boolean(warrantyDays) &&
            `${t('editor.warranty')}: ${t('common.days', { count: warrantyDays ?? 0 })}`,
    ),
    listed('pending'),
    listed('declined'),
    quote.note && headed(t('job.note'), [quote.note]),
  );
}
