import { QUOTE_TABS, type QuoteTab } from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { VisitorView } from '../components/auth/VisitorView';
import { MyQuoteCard } from '../components/dashboard/MyQuoteCard';
import { DraftList } from '../components/editor/DraftList';
import { EmptyView } from '../components/layout/EmptyView';
import { PagedList } from '../components/layout/PagedList';
import { ScreenFrame, ScrollBody } from '../components/layout/ScreenFrame';
import { TabHead } from '../components/layout/TabHead';
import { ActionButton } from '../components/ui/ActionButton';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { useSession } from '../context/SessionContext';
import { useQuoteList } from '../hooks/useQuotes';
import { useNow } from '../hooks/useSettings';
import type { TabProps } from '../navigation/routes';

const QUOTE_TAB_NAMES = Object.keys(QUOTE_TABS) as QuoteTab[];

export function MyQuotesScreen({ navigation, route }: TabProps<'MyQuotes'>) {
  const { t } = useTranslation();
  const { isSignedIn } = useSession();
  const now = useNow();
  const tab =
    QUOTE_TAB_NAMES.find(name => name === route.params?.tab) ?? 'sent';
  const quotes = useQuoteList({ status: QUOTE_TABS[tab] });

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
            value={tab}
            onChange={name => navigation.setParams({ tab: name })}
          />
        </TabHead>
      }
    >
      <PagedList
        key={tab}
        source={quotes}
        header={tab === 'sent' && <DraftList />}
        renderItem={quote => (
          <MyQuoteCard
            quote={quote}
            now={now}
            onPress={() =>
              navigation.navigate('QuoteRecord', { quoteId: quote.id })
            }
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
