import {
  DEFAULTS,
  formatDop,
  isShort,
  isWork,
  pairLines,
  POLICY,
  toCentavos,
  validUntilFor,
  type ProviderQuote,
} from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { useEditor } from '../../context/EditorContext';
import { useSendCost } from '../../hooks/useSendCost';
import { writeDay, writeWindow } from '../../utils/dates';
import { doubtsOf } from '../../utils/drafts/checks';
import type { Draft } from '../../utils/drafts/draft';
import { readDraft } from '../../utils/drafts/reading';
import { joinFacts, wordedFor, writeNames } from '../../utils/wording';
import { AmountLine } from '../ui/AmountLine';
import { AppText } from '../ui/AppText';
import { Callout } from '../ui/Callout';
import { Column } from '../ui/Flex';
import { Divider, Panel } from '../ui/Panel';

interface Props {
  draft: Draft;
  /** The quote that the draft edits or adds to. */
  quote: ProviderQuote | undefined;
}

const MOST_SLIPS_NAMED = 3;

const Aside = ({ text }: { text: string }) => (
  <AppText variant="detail" color="inkFaint">
    {text}
  </AppText>
);

function Doubts({ draft }: Pick<Props, 'draft'>) {
  const { t } = useTranslation();
  const { request, priceOf } = useEditor();
  const { slipped, isLarge, hidesContact } = doubtsOf(draft, request, priceOf);
  return (
    <>
      {slipped
        .slice(0, MOST_SLIPS_NAMED)
        .map(({ item, unitPriceDop, beforeDop }) => (
          <Callout
            key={item.id}
            tone="warning"
            text={t('send.slipped', {
              name: item.name,
              price: formatDop(unitPriceDop),
              before: formatDop(beforeDop),
            })}
          />
        ))}
      {slipped.length > MOST_SLIPS_NAMED && (
        <Callout
          tone="warning"
          text={t('send.slippedMore', {
            count: slipped.length - MOST_SLIPS_NAMED,
          })}
        />
      )}
      {isLarge && <Callout tone="warning" text={t('send.large')} />}
      {hidesContact && <Callout text={t('editor.maskHint')} />}
    </>
  );
}

function Breakdown({ draft }: Pick<Props, 'draft'>) {
  const { t } = useTranslation();
  const { request } = useEditor();
  const { items, input, totals } = readDraft(draft, request);
  const pairs = pairLines(items, input.lines);
  const missing = pairs
    .filter(({ line }) => !line.inStock)
    .map(({ item }) => item);
  const short = pairs
    .filter(({ item, line }) => isShort(item, line))
    .map(({ item }) => item);
  return (
    <Column gap="xs">
      {items.length > 0 && (
        <AmountLine
          label={t('send.priced', { count: totals.coverage.priced })}
          amount={totals.goods - totals.rounding}
        />
      )}
      {missing.length > 0 && (
        <Aside text={t('send.without', { names: writeNames(missing) })} />
      )}
      {short.length > 0 && (
        <Aside text={t('send.shortOf', { names: writeNames(short) })} />
      )}
      {totals.rounding !== 0 && (
        <AmountLine label={t('common.rounding')} amount={totals.rounding} />
      )}
      {input.labourDop ? (
        <AmountLine
          label={t('line.labour')}
          amount={toCentavos(input.labourDop)}
        />
      ) : null}
      {input.basis === 'diagnosis' && (
        <Aside text={t('line.repairNotIncluded', wordedFor(request))} />
      )}
      {input.visit && (
        <AmountLine
          label={t('line.visit')}
          amount={toCentavos(input.visitFeeDop)}
        />
      )}
      {input.visit && (
        <Aside
          text={joinFacts(
            t(`visitTimes.${input.visit.place}`),
            input.visit.windows.map(writeWindow).join('; '),
            input.visit.feeCredited &&
              Boolean(input.visitFeeDop) &&
              t('visit.feeCredited', wordedFor(request)),
          )}
        />
      )}
      {input.fulfilment?.includes('delivery') && (
        <AmountLine
          label={t('fulfilment.delivery')}
          amount={toCentavos(input.deliveryFeeDop)}
        />
      )}
    </Column>
  );
}

/** A job has a warranty unless it is taken off, at the foot of the editor where few scroll. */
function Promises({ draft: { estDays, warrantyDays } }: Pick<Props, 'draft'>) {
  const { t } = useTranslation();
  const lasting = (count: number) => ({ days: t('common.days', { count }) });
  return (
    <AppText variant="label" color="inkSoft">
      {joinFacts(
        estDays ? t('send.workDays', lasting(estDays)) : null,
        warrantyDays
          ? t('send.warranty', lasting(warrantyDays))
          : t('send.noWarranty'),
      )}
    </AppText>
  );
}

/** What is about to be sent, and what it would cost. */
export function SendSummary({ draft, quote }: Props) {
  const { t } = useTranslation();
  const { request, now } = useEditor();
  const { total } = readDraft(draft, request).totals;
  const job = draft.extraFor ? quote : undefined;
  const cost = useSendCost(total, request.id, job);
  const keptDay =
    draft.replaces && draft.validityDays === null
      ? quote?.validUntil
      : undefined;
  const validUntil =
    keptDay ??
    validUntilFor(
      draft.validityDays ?? DEFAULTS.validityDays,
      request.closesOn,
      now,
    );
  const rate = cost.isMinimum
    ? t('send.minimumCommission')
    : t('send.commission', { percent: cost.terms.commissionPercent });
  return (
    <>
      <Doubts draft={draft} />
      <Breakdown draft={draft} />
      {isWork(request.kind) && !draft.extraFor && <Promises draft={draft} />}
      <Divider />
      <AmountLine
        isTotal
        label={t('common.total')}
        detail={t('common.taxIncluded')}
        amount={total}
      />
      <Panel look="inset">
        <AppText variant="strong" color="inkSoft">
          {t(job ? 'send.ifApproved' : 'send.ifAccepted')}
        </AppText>
        {cost.credit > 0 && (
          <AmountLine label={t('send.visitCredit')} amount={-cost.credit} />
        )}
        {job && (
          <AmountLine label={t('send.jobTotal')} amount={cost.jobTotal} />
        )}
        <AmountLine
          label={job ? t('send.furtherCommission') : rate}
          amount={cost.commission}
          color="red"
        />
        <AmountLine label={t('send.kept')} amount={cost.kept} />
        {cost.balanceAfter !== undefined && (
          <AmountLine
            label={t('send.balanceAfter')}
            amount={cost.balanceAfter}
          />
        )}
        {cost.isSignUpSend && <Aside text={t('send.signUpSend')} />}
      </Panel>
      <Aside
        text={`${t('send.free')} ${job ? t('send.extraLife', { count: POLICY.extraLifeDays }) : t('send.validUntil', { day: writeDay(validUntil, 'longDay') })}`}
      />
    </>
  );
}
