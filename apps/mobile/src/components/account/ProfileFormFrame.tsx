import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenFrame, ScrollBody } from '../layout/ScreenFrame';
import { TopBar } from '../layout/TopBar';
import { ConfirmDialog } from '../overlays/ConfirmDialog';
import { ActionButton } from '../ui/ActionButton';
import { FailureCallout } from '../ui/Callout';

interface Props {
  title: string;
  /** From `useProfileForm`. */
  form: {
    isSaving: boolean;
    error: unknown;
    isAskingToLeave: boolean;
    leave: () => void;
    stay: () => void;
  };
  onSave: () => void;
  children: ReactNode;
}

export function ProfileFormFrame({ title, form, onSave, children }: Props) {
  const { t } = useTranslation();
  const footer = (
    <>
      <FailureCallout error={form.error} />
      <ActionButton
        label={t('common.save')}
        busy={form.isSaving}
        onPress={onSave}
      />
    </>
  );
  return (
    <ScreenFrame plain head={<TopBar title={title} />} footer={footer}>
      <ScrollBody>{children}</ScrollBody>
      <ConfirmDialog
        visible={form.isAskingToLeave}
        icon="content-save-off-outline"
        title={t('account.unsavedTitle')}
        text={t('account.unsavedText')}
        confirm={{ label: t('myQuotes.discard'), onPress: form.leave }}
        onClose={form.stay}
      />
    </ScreenFrame>
  );
}
