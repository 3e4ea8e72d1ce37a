import {
  allows,
  QUOTE_MOVES,
  RETRACTED_STATES,
  statusAt,
  type ProviderQuote,
} from '@cotiza/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { ButtonAction } from '../components/ui/ActionButton';
import type { Actions } from '../components/ui/ButtonPair';
import type { JobStep, useJobSteps } from './useJobSteps';

/** On a narrower phone the two pinned buttons would stack and hide the job. */
const FULL_LABELS_WIDTH = 360;

/** The buttons that a quote offers where it now stands. */
export function useJobButtons(
  quote: ProviderQuote,
  steps: ReturnType<typeof useJobSteps>,
  now: Date,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < FULL_LABELS_WIDTH;
  const { id: quoteId, requestId, request, status, visit } = quote;

  const openEditor = (purpose?: 'edit' | 'extra') =>
    navigation.navigate('QuoteEditor', {
      requestId,
      quoteId,
      ...(purpose && { purpose }),
    });
  const button = (step: JobStep, label: string, icon?: ButtonAction['icon']) =>
    steps.can[step]
      ? { label, icon, onPress: () => steps.ask(step) }
      : undefined;

  function footerActions(): Actions {
    if (allows(QUOTE_MOVES.edit, status))
      return {
        secondary: button('withdraw', t('quote.withdraw')),
        primary: { label: t('common.edit'), onPress: () => openEditor('edit') },
      };
    if (RETRACTED_STATES.includes(status) && statusAt(request, now) === 'open')
      return {
        primary: { label: t('quote.again'), onPress: () => openEditor() },
      };
    return {
      secondary: button(
        'report',
        t(isNarrow ? 'problem.short' : 'problem.title'),
      ),
      primary: button('complete', t('job.complete')),
    };
  }

  const visitActions = [
    button(
      'findings',
      t(steps.findings.isStarted ? 'visit.resume' : 'visit.record'),
      'clipboard-edit-outline',
    ),
    button(
      'schedule',
      t(visit?.startsAt ? 'visit.reschedule' : 'visit.schedule'),
    ),
    button('noShow', t('visit.noShow')),
    visit?.status === 'no_show'
      ? button('report', t('problem.short'))
      : undefined,
  ].filter(action => action !== undefined);

  return { footer: footerActions(), visitActions, openEditor };
}
