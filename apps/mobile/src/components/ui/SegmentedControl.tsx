import { StyleSheet, View } from 'react-native';
import { colors, radii, TOUCH_SIZE } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  label: string;
  options: readonly Value[];
  labelOf: (value: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={sheet.track}>
      {options.map(option => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[sheet.segment, option === value && sheet.thumb]}
        >
          <AppText
            variant={options.length > 3 ? 'chip' : 'label'}
            color={option === value ? 'onColor' : 'ink'}
            centered
          >
            {labelOf(option)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const sheet = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radii.summary,
    backgroundColor: colors.sectionHead,
  },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 4,
    justifyContent: 'center',
    borderRadius: radii.row,
  },
  thumb: { backgroundColor: colors.red },
});
