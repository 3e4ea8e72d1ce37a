import {
  allows,
  EXTRA_MOVES,
  isUnderWay,
  QUOTE_MOVES,
  type ExtraWork,
  type ProviderQuote,
  type VisitWindow,
} from '@cotiza/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../context/ToastContext';
import { quotesApi } from '../services/api/quotesApi';
import { haptics } from '../services/haptics';
import { allowsOnVisit } from '../utils/jobs/standing';
import { useFindingsForm, useReportForm } from './useJobForms';
import { useQuoteAction } from './useQuotes';

export type JobStep =
  | 'withdraw'
  | 'complete'
  | 'report'
  | 'schedule'
  | 'findings'
  | 'noShow'
  | 'withdrawExtra';

/** What the provider can do to a quote, and which of those questions or forms is open. */
export function useJobSteps(quote: ProviderQuote) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id, status } = quote;
  const [asked, setAsked] = useState<JobStep | null>(null);
  const [extraId, setExtraId] = useState<string>();
  const extra = quote.extras.find(other => other.id === extraId);

  const can: Record<JobStep, boolean> = {
    withdraw: allows(QUOTE_MOVES.withdraw, status),
    complete: allows(QUOTE_MOVES.complete, status),
    report: allows(QUOTE_MOVES.report, status),
    schedule:
      allowsOnVisit(quote, 'schedule') || allowsOnVisit(quote, 'reschedule'),
    findings: allowsOnVisit(quote, 'finish'),
    noShow: allowsOnVisit(quote, 'noShow'),
    withdrawExtra:
      isUnderWay(status) &&
      extra !== undefined &&
      allows(EXTRA_MOVES.withdraw, extra.status),
  };

  const announce = (title: string) => () => {
    setAsked(null);
    haptics.success();
    showToast({ title });
  };

  const findings = useFindingsForm(quote, announce(t('event.visit_done')));
  const report = useReportForm(quote, announce(t('problem.sent')));

  // Told to close a sheet that is under the camera, iOS closes the camera, and the empty sheet blocks every touch.
  const closeUnlessCovered = useEffectEvent(() => {
    if (!findings.tray.isAdding && !report.tray.isAdding) setAsked(null);
  });
  // A question closes once the quote has moved past it, here or anywhere else.
  const isMoot = asked !== null && !can[asked];
  useEffect(() => {
    if (isMoot) closeUnlessCovered();
  }, [isMoot]);

  const actions = {
    withdraw: useQuoteAction(id, {
      act: () => quotesApi.withdraw(id),
      hasLanded: latest => latest.status === 'withdrawn',
      onDone: announce(t('event.quote_withdrawn')),
    }),
    complete: useQuoteAction(id, {
      act: () => quotesApi.complete(id),
      hasLanded: latest => latest.completedAt !== null,
      onDone: announce(t('event.quote_completed')),
    }),
    schedule: useQuoteAction(id, {
      act: (window: VisitWindow) => quotesApi.scheduleVisit(id, window),
      hasLanded: ({ visit }, window) =>
        visit?.status === 'scheduled' && visit.startsAt === window.startsAt,
      onDone: announce(t('event.visit_scheduled')),
    }),
    noShow: useQuoteAction(id, {
      act: () => quotesApi.recordNoShow(id),
      hasLanded: ({ visit }) => visit?.status === 'no_show',
      onDone: () => setAsked(null),
    }),
    withdrawExtra: useQuoteAction(id, {
      act: () =>
        quotesApi.withdrawExtra(extraId ?? '').then(() => quotesApi.one(id)),
      hasLanded: ({ extras }) =>
        extras.some(
          other => other.id === extraId && other.status === 'withdrawn',
        ),
      onDone: announce(t('event.extra_withdrawn')),
    }),
  };

  function ask(step: JobStep, about?: ExtraWork) {
    for (const action of Object.values(actions))
      if (action.isError) action.reset();
    if (about) setExtraId(about.id);
    setAsked(step);
  }

  return {
    ...actions,
    findings,
    report,
    can,
    asked,
    extra,
    ask,
    close: () => setAsked(null),
  };
}
