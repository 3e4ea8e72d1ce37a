import { useTranslation } from 'react-i18next';
import { ReportPanel } from '../components/job/ReportPanel';
import { EmptyView } from '../components/layout/EmptyView';
import { PagedList } from '../components/layout/PagedList';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { TopBar } from '../components/layout/TopBar';
import { Column } from '../components/ui/Flex';
import { LinkPanel } from '../components/ui/LinkPanel';
import { useReports } from '../hooks/useAccount';
import type { ScreenProps } from '../navigation/routes';
import { writeMoment } from '../utils/dates';

export function MyReportsScreen({ navigation }: ScreenProps<'MyReports'>) {
  const { t } = useTranslation();
  return (
    <ScreenFrame head={<TopBar title={t('account.reports')} />}>
      <PagedList
        source={useReports()}
        empty={
          <EmptyView
            icon="flag-outline"
            title={t('account.noReports')}
            text={t('account.noReportsText')}
          />
        }
        renderItem={report => (
          <Column gap="xs">
            <LinkPanel
              icon="flag-outline"
              title={report.requestTitle}
              detail={writeMoment(report.createdAt)}
              onPress={() =>
                navigation.navigate('QuoteRecord', { quoteId: report.quoteId })
              }
            />
            <ReportPanel report={report} photos={[]} />
          </Column>
        )}
      />
    </ScreenFrame>
  );
}
