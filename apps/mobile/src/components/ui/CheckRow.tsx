import { StyleSheet } from 'react-native';
import { space, TOUCH_SIZE } from '../../theme';
import { AppText } from './AppText';
import { Column } from './Flex';
import { Glyph } from './Glyph';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  detail?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

export function CheckRow({
  label,
  detail,
  checked,
  onChange,
  disabled,
}: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={sheet.row}
    >
      <Glyph
        name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={checked ? 'brand' : 'inkFaint'}
      />
      <Column fill gap="none">
        <AppText>{label}</AppText>
        {detail ? (
          <AppText variant="detail" color="inkFaint">
            {detail}
          </AppText>
        ) : null}
      </Column>
    </Touchable>
  );
}

const sheet = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
});
