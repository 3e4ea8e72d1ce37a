import { formatDop, topUpFor, type ProviderQuote } from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { useDraft, useEditor } from '../../context/EditorContext';
import { readDraft } from '../../utils/drafts/reading';
import {
  describeFailure,
  failedWith,
  isUnanswered,
} from '../../utils/failures';
import { writeNames } from '../../utils/wording';
import { OfferChips } from '../dashboard/OfferChips';
import { BottomSheet } from '../overlays/BottomSheet';
import { AppText } from '../ui/AppText';
import { ButtonPair } from '../ui/ButtonPair';
import { Callout } from '../ui/Callout';
import { SendSummary } from './SendSummary';

interface Props {
  visible: boolean;
  quote: ProviderQuote | undefined;
  /** Why nothing can be sent any more, if so. */
  closedText: string | undefined;
  sending: { isPending: boolean; error: unknown };
  onSend: () => void;
  onTopUp: (shortfallDop: number) => void;
  onJump: (itemId: string) => void;
  onMarkOut: (itemIds: string[]) => void;
  onClose: () => void;
}

/** First the unanswered rows, if any, then Confirm send. One sheet, since iOS cannot open one while another closes. */
export function SendSheet({
  visible,
  quote,
  closedText,
  sending,
  onSend,
  onTopUp,
  onJump,
  onMarkOut,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const { request, peek } = useEditor();
  // While it is hidden it does not follow the draft, so that keystrokes cost it nothing.
  const draft = useDraft(current => (visible ? current : null)) ?? peek();
  const { items, unanswered, totals } = readDraft(draft, request);
  const [firstUnanswered] = unanswered;

  if (firstUnanswered) {
    const blank = new Set(unanswered);
    const count = blank.size;
    return (
      <BottomSheet
        visible={visible}
        title={t('send.unansweredTitle', { count })}
        onClose={onClose}
        footer={
          <ButtonPair
            secondary={{
              label: t('send.markAllOut', { count }),
              onPress: () => onMarkOut(unanswered),
            }}
            primary={{
              label: t('send.jump', { count }),
              onPress: () => onJump(firstUnanswered),
            }}
          />
        }
      >
        <AppText variant="strong">
          {writeNames(items.filter(item => blank.has(item.id)))}
        </AppText>
        <AppText color="inkSoft">{t('send.unansweredText')}</AppText>
      </BottomSheet>
    );
  }

  const { error, isPending } = sending;
  const shortfallDop = failedWith(error, 'insufficient_balance')
    ? error.details.shortfallDop
    : undefined;

  function explain() {
    if (shortfallDop)
      return t('send.shortfall', { shortfall: formatDop(shortfallDop) });
    if (isUnanswered(error)) return t('send.unconfirmed');
    if (draft.extraFor && failedWith(error, 'idempotency_mismatch'))
      return t('send.earlierExtraArrived');
    return failedWith(error, 'quote_expired', 'wrong_state') &&
      !draft.replaces &&
      !draft.extraFor
      ? t('send.nowNew')
      : describeFailure(error);
  }

  const problem = closedText ?? (error ? explain() : undefined);
  const primary = shortfallDop
    ? {
        label: t('send.topUp', { amount: formatDop(topUpFor(shortfallDop)) }),
        onPress: () => onTopUp(shortfallDop),
      }
    : {
        label: t(isUnanswered(error) ? 'common.retry' : 'send.send'),
        busy: isPending,
        disabled: closedText !== undefined,
        onPress: onSend,
      };

  return (
    <BottomSheet
      visible={visible}
      title={t('send.title')}
      // Edits made during a send would be lost when it succeeds.
      onClose={() => !isPending && onClose()}
      aside={<OfferChips partial={totals.partial} isDiagnosis={false} />}
      footer={
        <>
          {problem ? <Callout tone="error" text={problem} /> : null}
          <ButtonPair
            secondary={{
              label: t('common.edit'),
              disabled: isPending,
              onPress: onClose,
            }}
            primary={primary}
          />
        </>
      }
    >
      <SendSummary draft={draft} quote={quote} />
    </BottomSheet>
  );
}
