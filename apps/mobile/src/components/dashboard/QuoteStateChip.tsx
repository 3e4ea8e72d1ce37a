import type { QuoteState } from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { Chip, type ChipTone } from '../ui/Chip';

const TONES: Record<QuoteState, ChipTone> = {
  sent: 'amber',
  accepted: 'green',
  disputed: 'orange',
  completed: 'green',
  confirmed: 'green',
  lost: 'grey',
  expired: 'grey',
  withdrawn: 'grey',
};

export function QuoteStateChip({ state }: { state: QuoteState }) {
  const { t } = useTranslation();
  return <Chip tone={TONES[state]} label={t(`quoteState.${state}`)} />;
}
