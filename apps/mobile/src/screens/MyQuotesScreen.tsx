import { QUOTE_TABS, type ProviderQuote, type QuoteTab } from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { VisitorView } from '../components/auth/VisitorView';
import { MyQuoteCard } from '../components/dashboard/MyQuoteCard';
import { DraftList } from '../components/editor/DraftList';
import { VisitAgenda } from '../components/job/VisitAgenda';
import { EmptyView } from '../components/layout/EmptyView';
import { PagedList } from '../components/layout/PagedList';
import { ScreenFrame, ScrollBody } from '../components/layout/ScreenFrame';
import { TabHead } from '../components/layout/TabHead';
import { ActionButton } from '../components/ui/ActionButton';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { useSession } from '../context/SessionContext';
import { useQuoteNews } from '../hooks/useQuoteNews';
import { useQuoteList, useScheduledVisits } from '../hooks/useQuotes';
import { useNow } from '../hooks/useSettings';
import type { TabProps } from '../navigation/routes';
import { QUOTE_TAB_NAMES } from '../utils/jobs/standing';

export function MyQuotesScreen({ navigation, route }: TabProps<'MyQuotes'>) {
  const { t } = useTranslation();
  const { isSignedIn } = useSession();
  const now = useNow();
  const tab =
    QUOTE_TAB_NAMES.find(name => name === route.params?.tab) ?? 'sent';
  const quotes = useQuoteList({ status: QUOTE_TABS[tab] });
  const visits = useScheduledVisits(tab === 'accepted');
  const news = useQuoteNews();

  const open = (quote: ProviderQuote) =>
    navigation.navigate('QuoteRecord', { quoteId: quote.id });

  function markOf(name: QuoteTab) {
    const count = news.countUnder(name);
    return count > 0
      ? { count, spoken: t('myQuotes.unread', { count }) }
      : undefined;
  }

  if (!isSignedIn) {
    return (
      <ScreenFrame head={<TabHead title={t('myQuotes.title')} />}>
        <ScrollBody>
          <DraftList />
          <VisitorView icon="file-document-edit-outline" />
        </ScrollBody>
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame
      head={
        <TabHead title={t('myQuotes.title')}>
          <SegmentedControl
            label={t('myQuotes.title')}
            options={QUOTE_TAB_NAMES}
            labelOf={name => t(`quoteTab.${name}`)}
            markOf={markOf}
            value={tab}
            onChange={name => navigation.setParams({ tab: name })}
          />
        </TabHead>
      }
    >
      <PagedList
        key={tab}
        source={quotes}
        header={
          tab === 'sent' ? (
            <DraftList />
          ) : (
            tab === 'accepted' &&
            visits.length > 0 && (
              <VisitAgenda visits={visits} now={now} onOpen={open} />
            )
          )
        }
        renderItem={quote => (
          <MyQuoteCard
            quote={quote}
            now={now}
            hasNews={news.quoteIds.has(quote.id)}
            onPress={() => open(quote)}
          />
        )}
        empty={
          <EmptyView
            icon="file-document-outline"
            title={t(`myQuotes.empty.${tab}`)}
          >
            <ActionButton
              look="outlined"
              label={t('auth.browse')}
              onPress={() => navigation.navigate('NearbyRequests')}
            />
          </EmptyView>
        }
      />
    </ScreenFrame>
  );
}
