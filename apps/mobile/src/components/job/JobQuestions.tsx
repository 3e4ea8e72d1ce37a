import type { ExtraWork, ProviderQuote } from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { looseEnds } from '../../utils/jobs/standing';
import { ConfirmDialog } from '../overlays/ConfirmDialog';

const QUESTIONS = ['withdraw', 'complete', 'noShow', 'withdrawExtra'] as const;

interface Answer {
  mutate: () => void;
  isPending: boolean;
  error: unknown;
}

interface Props {
  quote: ProviderQuote;
  steps: Record<(typeof QUESTIONS)[number], Answer> & {
    asked: string | null;
    extra: ExtraWork | undefined;
    close: () => void;
  };
}

/** The steps that cannot be undone and need only a yes. */
export function JobQuestions({ quote, steps }: Props) {
  const { t } = useTranslation();
  const words = {
    withdraw: {
      icon: 'file-undo-outline',
      title: t('quote.withdrawTitle'),
      text: t('quote.withdrawText'),
      label: t('quote.withdraw'),
    },
    complete: {
      icon: 'check-decagram-outline',
      title: t('job.completeTitle'),
      text: [...looseEnds(quote), t('job.completeText')].join('\n\n'),
      label: t('job.complete'),
    },
    noShow: {
      icon: 'account-clock-outline',
      title: t('visit.noShowTitle'),
      text: t('visit.noShowText'),
      label: t('visit.noShowConfirm'),
    },
    withdrawExtra: {
      icon: 'file-undo-outline',
      title: t('extras.withdrawTitle'),
      text: t('extras.withdrawText', { title: steps.extra?.title }),
      label: t('quote.withdraw'),
    },
  } as const;
  return QUESTIONS.map(question => {
    const { label, ...dialog } = words[question];
    const answer = steps[question];
    return (
      <ConfirmDialog
        key={question}
        {...dialog}
        visible={steps.asked === question}
        confirm={{
          label,
          busy: answer.isPending,
          onPress: () => answer.mutate(),
        }}
        error={answer.error}
        onClose={steps.close}
      />
    );
  });
}
