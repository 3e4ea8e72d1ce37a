import type { VisitWindow } from '@cotiza/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { writeWindow } from '../../utils/dates';
import { VisitTimeSheet, type BookedVisit } from '../overlays/VisitTimeSheet';
import { ActionButton } from '../ui/ActionButton';
import { FailureCallout } from '../ui/Callout';

interface Props {
  visible: boolean;
  now: Date;
  booked: readonly BookedVisit[];
  isSending: boolean;
  error: unknown;
  onConfirm: (window: VisitWindow) => void;
  onClose: () => void;
}

/** The customer is told of the time, so a tap on it is not enough to set it. */
export function ScheduleSheet({
  isSending,
  error,
  onConfirm,
  ...sheet
}: Props) {
  const { t } = useTranslation();
  const [window, setWindow] = useState<VisitWindow>();
  if (!sheet.visible && window) setWindow(undefined);
  return (
    <VisitTimeSheet
      {...sheet}
      chosen={window ? [window] : []}
      onPick={setWindow}
      footer={
        <>
          <FailureCallout error={error} />
          <ActionButton
            label={
              window
                ? t('visit.confirmTime', { window: writeWindow(window) })
                : t('visit.chooseTime')
            }
            disabled={!window}
            busy={isSending}
            onPress={() => window && onConfirm(window)}
          />
        </>
      }
    />
  );
}
