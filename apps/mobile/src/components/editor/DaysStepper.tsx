import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { roomForText } from '../../theme';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { GlyphButton } from '../ui/GlyphButton';
import { LiveText } from '../ui/LiveText';

interface Props {
  label: string;
  /** Rising. Zero, if it is among them, reads as `zeroLabel`. */
  steps: readonly number[];
  days: number;
  zeroLabel: string;
  onChange: (days: number) => void;
}

export function DaysStepper({
  label,
  steps,
  days,
  zeroLabel,
  onChange,
}: Props) {
  const { t } = useTranslation();
  const fewer = steps.filter(step => step < days).pop();
  const more = steps.find(step => step > days);
  return (
    <Row wrap style={sheet.row}>
      <AppText variant="strong" style={sheet.label}>
        {label}
      </AppText>
      <Row gap="xs" style={sheet.stepper}>
        <GlyphButton
          outlined
          icon="minus"
          label={t('editor.less', { label })}
          disabled={fewer === undefined}
          onPress={() => onChange(fewer ?? days)}
        />
        <LiveText variant="label" centered style={sheet.days}>
          {days === 0 ? zeroLabel : t('common.days', { count: days })}
        </LiveText>
        <GlyphButton
          outlined
          icon="plus"
          label={t('editor.more', { label })}
          disabled={more === undefined}
          onPress={() => onChange(more ?? days)}
        />
      </Row>
    </Row>
  );
}

const sheet = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  label: roomForText(80),
  stepper: { maxWidth: '100%' },
  days: { minWidth: 76 },
});
