import { POLICY, type ProviderQuote } from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { writeDay } from '../../utils/dates';
import { tabOf } from '../../utils/jobs/standing';
import { AppText } from '../ui/AppText';
import { Callout } from '../ui/Callout';
import { Row } from '../ui/Flex';
import { Panel } from '../ui/Panel';
import { Stars } from '../ui/Stars';

/** How the quote ended: what a loss teaches, or the confirmation, the rating and the warranty. */
export function OutcomePanels({ quote }: { quote: ProviderQuote }) {
  const { t } = useTranslation();
  const { loss, review, warrantyUntil, status } = quote;
  return (
    <>
      {loss && (
        <Panel>
          <AppText variant="strong" role="heading">
            {t('job.lossTitle')}
          </AppText>
          <AppText>
            {t(loss.rank === 1 ? 'job.lossLowest' : 'job.lossRank', loss)}{' '}
            {t(
              loss.winnerComplete ? 'job.winnerComplete' : 'job.winnerPartial',
            )}
          </AppText>
          <AppText variant="detail" color="inkFaint">
            {t('job.noCharge')}
          </AppText>
        </Panel>
      )}
      {status === 'completed' && (
        <Callout
          icon="clock-outline"
          text={t('job.awaitingConfirmation', {
            count: POLICY.autoConfirmDays,
          })}
        />
      )}
      {review && (
        <Panel>
          <Row apart wrap>
            <AppText variant="strong" role="heading">
              {t('job.review')}
            </AppText>
            <Stars count={review.stars} />
          </Row>
          {review.text ? <AppText>{review.text}</AppText> : null}
        </Panel>
      )}
      {warrantyUntil && tabOf(status) === 'completed' ? (
        <Callout
          tone="success"
          icon="shield-check-outline"
          text={t('job.warrantyUntil', {
            day: writeDay(warrantyUntil, 'fullDate'),
          })}
        />
      ) : null}
    </>
  );
}
