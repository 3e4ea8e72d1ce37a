import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BusinessCard } from '../components/account/BusinessCard';
import { VisitorView } from '../components/auth/VisitorView';
import { AwaitingView, StaleBanner } from '../components/layout/LoadStates';
import { ScreenFrame, ScrollBody } from '../components/layout/ScreenFrame';
import { TabHead } from '../components/layout/TabHead';
import { ConfirmDialog } from '../components/overlays/ConfirmDialog';
import { Callout } from '../components/ui/Callout';
import { Column } from '../components/ui/Flex';
import { LinkPanel } from '../components/ui/LinkPanel';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { useSession } from '../context/SessionContext';
import { useProfile } from '../hooks/useAccount';
import { useSignOut } from '../hooks/useLeaving';
import { useSettings } from '../hooks/useSettings';
import type { Language } from '../i18n';
import { usePhoneDispatch, usePhoneState } from '../store';
import { preferencesChanged } from '../store/preferences';

const LANGUAGE_NAMES: Record<Language, string> = {
  es: 'Español',
  en: 'English',
};

const PAGES = [
  ['Reviews', 'star-outline', 'account.reviews'],
  ['EditBusiness', 'store-edit-outline', 'account.business'],
  ['AlertSettings', 'bell-outline', 'alertSettings.title'],
  ['Referrals', 'gift-outline', 'referrals.title'],
  ['MyReports', 'flag-outline', 'account.reports'],
] as const;

function LanguageChoice() {
  const { t, i18n } = useTranslation();
  const dispatch = usePhoneDispatch();
  const language = usePhoneState(state => state.preferences.language);

  function choose(chosen: Language) {
    dispatch(preferencesChanged({ language: chosen }));
    void i18n.changeLanguage(chosen);
  }

  return (
    <SegmentedControl
      label={t('account.language')}
      options={['es', 'en']}
      labelOf={option => LANGUAGE_NAMES[option]}
      value={language}
      onChange={choose}
    />
  );
}

function OwnAccount() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const signOut = useSignOut();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      {profile.data ? (
        <StaleBanner source={profile} />
      ) : (
        <AwaitingView source={profile} />
      )}
      {profile.data && <BusinessCard profile={profile.data} />}
      <Column>
        {PAGES.map(([page, icon, title]) => (
          <LinkPanel
            key={page}
            icon={icon}
            title={t(title)}
            onPress={() => navigation.navigate(page)}
          />
        ))}
      </Column>
      <LanguageChoice />
      <Column>
        <LinkPanel
          icon="logout"
          title={t('account.signOut')}
          onPress={() => setAsking(true)}
        />
        <LinkPanel
          icon="account-remove-outline"
          title={t('deletion.title')}
          onPress={() => navigation.navigate('CloseAccount')}
        />
      </Column>
      <ConfirmDialog
        visible={isAsking}
        icon="logout"
        title={t('account.signOutTitle')}
        text={t('account.signOutText')}
        confirm={{ label: t('account.signOut'), onPress: signOut }}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

export function AccountScreen() {
  const { t } = useTranslation();
  const { isSignedIn } = useSession();
  const isDemo = useSettings()?.mode === 'demo';
  return (
    <ScreenFrame head={<TabHead title={t('tabs.Account')} />}>
      <ScrollBody>
        {isSignedIn ? (
          <OwnAccount />
        ) : (
          <>
            <VisitorView icon="store-outline" />
            <LanguageChoice />
          </>
        )}
        {isDemo && <Callout text={t('account.demo')} />}
      </ScrollBody>
    </ScreenFrame>
  );
}
