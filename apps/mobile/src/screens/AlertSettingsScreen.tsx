import type { ProfileChanges } from '@cotiza/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileFormFrame } from '../components/account/ProfileFormFrame';
import { AwaitingScreen } from '../components/layout/AwaitingScreen';
import { Callout } from '../components/ui/Callout';
import { CheckRow } from '../components/ui/CheckRow';
import { RadiusSlider } from '../components/ui/RadiusSlider';
import { useProfile } from '../hooks/useAccount';
import { useProfileForm } from '../hooks/useProfileForm';
import { usePhoneDispatch, usePhoneState } from '../store';
import { preferencesChanged } from '../store/preferences';

export function AlertSettingsScreen() {
  const { t } = useTranslation();
  const dispatch = usePhoneDispatch();
  const bannersAllowed = usePhoneState(
    state => state.preferences.bannersAllowed,
  );
  const profile = useProfile();
  const [changes, setChanges] = useState<ProfileChanges>({});
  const form = useProfileForm(Object.keys(changes).length > 0);
  if (!profile.data)
    return <AwaitingScreen title={t('alertSettings.title')} source={profile} />;

  const { notifyNewRequests, notifyRadiusKm } = { ...profile.data, ...changes };
  return (
    <ProfileFormFrame
      title={t('alertSettings.title')}
      form={form}
      onSave={() => form.save(changes)}
    >
      <CheckRow
        label={t('alertSettings.banners')}
        detail={t('alertSettings.bannersOff')}
        checked={bannersAllowed}
        onChange={allowed =>
          dispatch(preferencesChanged({ bannersAllowed: allowed }))
        }
      />
      <CheckRow
        label={t('alertSettings.newRequests')}
        detail={t('alertSettings.newRequestsDetail')}
        checked={notifyNewRequests}
        onChange={wanted =>
          setChanges({ ...changes, notifyNewRequests: wanted })
        }
      />
      {notifyNewRequests && (
        <RadiusSlider
          label={t('filters.radius')}
          radius={notifyRadiusKm}
          onChange={radius =>
            setChanges({ ...changes, notifyRadiusKm: radius })
          }
        />
      )}
      <Callout text={t('alertSettings.closedApp')} />
    </ProfileFormFrame>
  );
}
