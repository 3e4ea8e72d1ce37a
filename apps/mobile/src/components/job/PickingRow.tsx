import { StyleSheet } from 'react-native';
import { colors, radii, space } from '../../theme';
import { writeSupplied, type BillLine } from '../../utils/jobs/bill';
import { LineChips } from '../dashboard/LineChips';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Flex';
import { Glyph } from '../ui/Glyph';
import { Touchable } from '../ui/Touchable';

interface Props {
  entry: BillLine;
  isPicked: boolean;
  onToggle: () => void;
}

export function PickingRow({ entry, isPicked, onToggle }: Props) {
  const color = isPicked ? 'inkFaint' : 'ink';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isPicked}
      onPress={onToggle}
      style={sheet.row}
    >
      <Glyph
        name={isPicked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={28}
        color={isPicked ? 'green' : 'inkFaint'}
      />
      <Column fill gap="xs">
        <Column gap="none">
          <AppText variant="headline" color={color}>
            {writeSupplied(entry)}
          </AppText>
          <AppText color={color} style={isPicked && sheet.struck}>
            {entry.item.name}
          </AppText>
        </Column>
        <LineChips {...entry} />
      </Column>
    </Touchable>
  );
}

const sheet = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radii.row,
    backgroundColor: colors.card,
  },
  struck: { textDecorationLine: 'line-through' },
});
