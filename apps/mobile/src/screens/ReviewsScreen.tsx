import { dayOf } from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../components/layout/EmptyView';
import { PagedList } from '../components/layout/PagedList';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { TopBar } from '../components/layout/TopBar';
import { AppText } from '../components/ui/AppText';
import { Chip } from '../components/ui/Chip';
import { Row } from '../components/ui/Flex';
import { Panel } from '../components/ui/Panel';
import { Stars } from '../components/ui/Stars';
import { useReviews } from '../hooks/useAccount';
import type { ScreenProps } from '../navigation/routes';
import { writeDay } from '../utils/dates';

export function ReviewsScreen({ navigation }: ScreenProps<'Reviews'>) {
  const { t } = useTranslation();
  return (
    <ScreenFrame head={<TopBar title={t('account.reviews')} />}>
      <PagedList
        source={useReviews()}
        empty={
          <EmptyView
            icon="star-outline"
            title={t('account.ratings', { count: 0 })}
            text={t('account.noReviews')}
          />
        }
        renderItem={({ stars, text, badges, quoteId, createdAt }) => (
          <Panel
            onPress={() => navigation.navigate('QuoteRecord', { quoteId })}
          >
            <Row apart wrap>
              <Stars count={stars} />
              <AppText variant="detail" color="inkFaint">
                {writeDay(dayOf(createdAt), 'fullDate')}
              </AppText>
            </Row>
            {text ? <AppText>{text}</AppText> : null}
            {badges.length > 0 && (
              <Row wrap gap="xs">
                {badges.map(badge => (
                  <Chip key={badge} label={t(`badge.${badge}`)} />
                ))}
              </Row>
            )}
          </Panel>
        )}
      />
    </ScreenFrame>
  );
}
