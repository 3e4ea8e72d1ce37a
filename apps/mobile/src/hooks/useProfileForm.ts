import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../context/ToastContext';
import { useEditProfile } from './useAccount';

/** Saves changes to the profile and goes back. Leaving with unsaved ones asks first. */
export function useProfileForm(hasChanges: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { mutate, isPending, isSuccess, error } = useEditProfile();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges && !isSuccess, ({ data }) =>
    setHeldBack(data.action),
  );

  useEffect(() => {
    if (!isSuccess) return;
    showToast({ title: t('account.saved') });
    navigation.goBack();
  }, [isSuccess, navigation, showToast, t]);

  return {
    save: mutate,
    isSaving: isPending,
    error,
    isAskingToLeave: heldBack !== null,
    leave: () => heldBack && navigation.dispatch(heldBack),
    stay: () => setHeldBack(null),
  };
}
