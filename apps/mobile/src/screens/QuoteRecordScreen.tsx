import { isWon, isWork, type ProviderQuote } from '@cotiza/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactPanel } from '../components/dashboard/ContactPanel';
import { OfferChips } from '../components/dashboard/OfferChips';
import { QuoteHeading } from '../components/dashboard/QuoteHeading';
import { BillView } from '../components/job/BillView';
import { ExtrasSection } from '../components/job/ExtrasSection';
import { JobFormSheet } from '../components/job/JobFormSheet';
import { JobQuestions } from '../components/job/JobQuestions';
import { MoneyGrid } from '../components/job/MoneyGrid';
import { OutcomePanels } from '../components/job/OutcomePanels';
import { ReportPanel } from '../components/job/ReportPanel';
import { ReportSheet } from '../components/job/ReportSheet';
import { ScheduleSheet } from '../components/job/ScheduleSheet';
import { TermsPanel } from '../components/job/TermsPanel';
import { TimelinePanel } from '../components/job/TimelinePanel';
import { VisitPanel } from '../components/job/VisitPanel';
import { AwaitingScreen } from '../components/layout/AwaitingScreen';
import { StaleBanner, type Loadable } from '../components/layout/LoadStates';
import { ScreenFrame, ScrollBody } from '../components/layout/ScreenFrame';
import { TopBar } from '../components/layout/TopBar';
import { ButtonPair } from '../components/ui/ButtonPair';
import { GlyphButton } from '../components/ui/GlyphButton';
import { LinkPanel } from '../components/ui/LinkPanel';
import { Divider, Panel } from '../components/ui/Panel';
import { SectionHead } from '../components/ui/SectionHead';
import { useMarkNoticesRead, useProfile } from '../hooks/useAccount';
import { useJobButtons } from '../hooks/useJobButtons';
import { useJobSteps } from '../hooks/useJobSteps';
import { usePrivatePhotos } from '../hooks/usePhotos';
import { usePicking } from '../hooks/usePicking';
import { useQuote, useScheduledVisits } from '../hooks/useQuotes';
import { useNow } from '../hooks/useSettings';
import { useShareText } from '../hooks/useShareText';
import type { ScreenProps } from '../navigation/routes';
import { usePhoneState } from '../store';
import { draftIdOf } from '../utils/drafts/draft';
import { billOf } from '../utils/jobs/bill';
import { writeJobRecord } from '../utils/jobs/sharedText';
import { needsPicking } from '../utils/jobs/standing';

function RecordView({
  quote,
  source,
}: {
  quote: ProviderQuote;
  source: Loadable;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const share = useShareText();
  const businessName = useProfile().data?.businessName;
  const steps = useJobSteps(quote);
  const { id: quoteId, requestId, request, status, visit, report } = quote;
  const booked = useScheduledVisits(steps.can.schedule);
  const visitPhotos = usePrivatePhotos(visit?.photos ?? []);
  const reportPhotos = usePrivatePhotos(
    report?.photoUrl ? [report.photoUrl] : [],
  );
  const { picked } = usePicking(quote);
  const hasExtraDraft = usePhoneState(state =>
    Boolean(
      state.drafts[draftIdOf({ requestId, quoteId, purpose: 'extra' })]
        ?.savedAt,
    ),
  );

  const { footer, visitActions, openEditor } = useJobButtons(quote, steps, now);
  const jobTitle = t(
    isWork(request.kind) ? 'job.title.work' : 'job.title.goods',
  );

  return (
    <ScreenFrame
      head={
        <TopBar title={isWon(status) ? jobTitle : t('quote.title')}>
          {isWon(status) && (
            <GlyphButton
              icon="share-variant-outline"
              label={t('record.share')}
              onPress={() => share(writeJobRecord(quote, businessName))}
            />
          )}
        </TopBar>
      }
      footer={
        (footer.primary ?? footer.secondary) && <ButtonPair {...footer} />
      }
    >
      <ScrollBody>
        <StaleBanner source={source} />
        <Panel look="summary">
          <QuoteHeading quote={quote} now={now} />
          <Divider />
          <MoneyGrid quote={quote} />
        </Panel>
        <OutcomePanels quote={quote} />
        {report && <ReportPanel report={report} photos={reportPhotos} />}
        {quote.customerContact && (
          <ContactPanel
            contact={quote.customerContact}
            way={
              visit && request.fulfilment.length === 1
                ? null
                : quote.chosenFulfilment
            }
          />
        )}
        {needsPicking(quote) && (
          <LinkPanel
            icon="format-list-checks"
            title={t('picking.title')}
            detail={t('picking.progress', {
              picked: picked.size,
              total: quote.coverage.priced,
            })}
            onPress={() =>
              navigation.navigate('QuoteItems', { quoteId, picking: true })
            }
          />
        )}
        {visit && (
          <VisitPanel
            quote={quote}
            visit={visit}
            photos={visitPhotos}
            now={now}
            actions={visitActions}
          />
        )}
        <ExtrasSection
          quote={quote}
          hasDraft={hasExtraDraft}
          onPropose={() => openEditor('extra')}
          onWithdraw={extra => steps.ask('withdrawExtra', extra)}
        />
        <SectionHead title={t('job.quoted')}>
          <OfferChips
            partial={quote.partial}
            isDiagnosis={quote.basis === 'diagnosis'}
          />
        </SectionHead>
        <Panel>
          <BillView
            bill={billOf(quote)}
            onSeeAll={() => navigation.navigate('QuoteItems', { quoteId })}
          />
        </Panel>
        <TermsPanel quote={quote} />
        <LinkPanel
          icon="text-box-outline"
          title={t('editor.seeRequest')}
          onPress={() => navigation.navigate('RequestDetail', { requestId })}
        />
        <SectionHead title={t('quote.history')} />
        <TimelinePanel quote={quote} />
      </ScrollBody>
      <JobQuestions quote={quote} steps={steps} />
      <ScheduleSheet
        visible={steps.asked === 'schedule'}
        now={now}
        booked={booked.filter(other => other.quote.id !== quoteId)}
        isSending={steps.schedule.isPending}
        error={steps.schedule.error}
        onConfirm={steps.schedule.mutate}
        onClose={steps.close}
      />
      <JobFormSheet
        visible={steps.asked === 'findings'}
        form={steps.findings}
        words={{
          title: t('visit.findings'),
          field: t('visit.findingsField'),
          hint: t('visit.findingsHint'),
          send: t('visit.sendFindings'),
        }}
        onClose={steps.close}
      />
      <ReportSheet
        visible={steps.asked === 'report'}
        form={steps.report}
        onClose={steps.close}
      />
    </ScreenFrame>
  );
}

export function QuoteRecordScreen({ route }: ScreenProps<'QuoteRecord'>) {
  const { t } = useTranslation();
  const { quoteId } = route.params;
  const source = useQuote(quoteId);
  const quote = source.data;
  const markRead = useMarkNoticesRead();
  const seenEvents = useIsFocused() && quote?.timeline.length;
  useEffect(() => {
    if (seenEvents) markRead({ quoteId });
  }, [seenEvents, quoteId, markRead]);

  return quote ? (
    <RecordView key={quoteId} quote={quote} source={source} />
  ) : (
    <AwaitingScreen title={t('quote.title')} source={source} />
  );
}
