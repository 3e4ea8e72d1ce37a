import { formatDop } from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { HeroTile } from '../components/dashboard/HeroTile';
import { EmptyView } from '../components/layout/EmptyView';
import { PagedList } from '../components/layout/PagedList';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { TopBar } from '../components/layout/TopBar';
import { ActionButton } from '../components/ui/ActionButton';
import { AppText } from '../components/ui/AppText';
import { Chip } from '../components/ui/Chip';
import { Row } from '../components/ui/Flex';
import { Panel } from '../components/ui/Panel';
import { useInvitation, useReferrals } from '../hooks/useAccount';
import { useShareText } from '../hooks/useShareText';

export function ReferralsScreen() {
  const { t } = useTranslation();
  const share = useShareText();
  const invitation = useInvitation();
  const header = invitation && (
    <>
      <HeroTile
        icon="gift"
        label={t('referrals.code')}
        figure={invitation.code}
        text={t('referrals.offer', { credit: formatDop(invitation.creditDop) })}
      />
      <ActionButton
        icon="share-variant"
        label={t('referrals.share')}
        onPress={() => share(invitation.shareText)}
      />
    </>
  );
  return (
    <ScreenFrame head={<TopBar title={t('referrals.title')} />}>
      <PagedList
        source={useReferrals()}
        header={header}
        empty={
          <EmptyView
            icon="account-multiple-outline"
            title={t('referrals.empty')}
          />
        }
        renderItem={({ businessName, status, creditDop }) => (
          <Panel>
            <Row apart wrap>
              <AppText variant="strong">{businessName}</AppText>
              <Chip
                tone={status === 'qualified' ? 'green' : 'amber'}
                label={t(`referrals.${status}`, {
                  credit: formatDop(creditDop),
                })}
              />
            </Row>
          </Panel>
        )}
      />
    </ScreenFrame>
  );
}
