import { LIMITS } from '@cotiza/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isUnanswered } from '../../utils/failures';
import type { JobForm } from '../../utils/jobs/forms';
import { BottomSheet } from '../overlays/BottomSheet';
import { ActionButton } from '../ui/ActionButton';
import { Callout, FailureCallout } from '../ui/Callout';
import { TextField } from '../ui/TextField';
import { PhotoTrayField } from './PhotoTrayField';

interface Props {
  visible: boolean;
  form: JobForm;
  words: Record<'title' | 'field' | 'hint' | 'send', string>;
  onClose: () => void;
  /** Above the text. */
  children?: ReactNode;
}

/** Findings or a report. Closing it asks nothing, because it loses nothing. */
export function JobFormSheet({
  visible,
  form,
  words,
  onClose,
  children,
}: Props) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      visible={visible}
      title={words.title}
      onClose={onClose}
      footer={
        <>
          {isUnanswered(form.error) ? (
            <Callout tone="error" text={t('job.unconfirmed')} />
          ) : (
            <FailureCallout error={form.error} />
          )}
          <ActionButton
            label={words.send}
            busy={form.isSending}
            disabled={form.tray.isAdding}
            onPress={form.submit}
          />
        </>
      }
    >
      {form.isUnsaved && <Callout tone="warning" text={t('editor.notSaved')} />}
      {children}
      <TextField
        multiline
        label={words.field}
        hint={words.hint}
        value={form.text}
        onChangeText={form.setText}
        readOnly={form.isSending}
        maxLength={LIMITS.longTextLength}
        error={form.textError}
      />
      <PhotoTrayField tray={form.tray} isLocked={form.isSending} />
    </BottomSheet>
  );
}
