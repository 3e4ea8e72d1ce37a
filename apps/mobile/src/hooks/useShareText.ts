import { useTranslation } from 'react-i18next';
import { useToast } from '../context/ToastContext';
import { shareText } from '../services/share';

/** Shares a text, and says so when it was copied instead or could not be shared. */
export function useShareText() {
  const { t } = useTranslation();
  const showToast = useToast();
  return (text: string) =>
    void shareText(text).then(
      how =>
        how === 'copied' &&
        showToast({ title: t('record.copied'), icon: 'content-copy' }),
      () =>
        showToast({
          title: t('record.notShared'),
          icon: 'alert-circle-outline',
        }),
    );
}
