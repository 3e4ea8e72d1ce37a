import { REPORT_REASONS } from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { halfRow } from '../../theme';
import type { ReportForm } from '../../utils/jobs/forms';
import { ChoiceChip } from '../ui/ChoiceChip';
import { FieldError } from '../ui/FieldError';
import { Row } from '../ui/Flex';
import { JobFormSheet } from './JobFormSheet';

interface Props {
  visible: boolean;
  form: ReportForm;
  onClose: () => void;
}

export function ReportSheet(props: Props) {
  const { t } = useTranslation();
  const { form } = props;
  return (
    <JobFormSheet
      {...props}
      words={{
        title: t('problem.title'),
        field: t('problem.text'),
        hint: t('problem.hint'),
        send: t('problem.send'),
      }}
    >
      <Row wrap role="radiogroup" aria-label={t('problem.why')}>
        {REPORT_REASONS.map(reason => (
          <View key={reason} style={sheet.reason}>
            <ChoiceChip
              role="radio"
              label={t(`problem.reason.${reason}`)}
              chosen={reason === form.reason}
              disabled={form.isSending}
              onPress={() => form.setReason(reason)}
            />
          </View>
        ))}
      </Row>
      <FieldError text={form.reasonError} />
    </JobFormSheet>
  );
}

const sheet = StyleSheet.create({
  reason: halfRow,
});
