import { StyleSheet, View } from 'react-native';
import { colors, radii, TOUCH_SIZE } from '../../theme';
import { AppText } from './AppText';
import { CountDot } from './CountDot';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  label: string;
  options: readonly Value[];
  labelOf: (value: Value) => string;
  /** A count on a segment's corner, and the words that speak it. */
  markOf?: (value: Value) => { count: number; spoken: string } | undefined;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  labelOf,
  markOf,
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
          accessibilityHint={markOf?.(option)?.spoken}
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
          <View style={sheet.corner}>
            <CountDot count={markOf?.(option)?.count ?? 0} />
          </View>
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
  corner: { position: 'absolute', top: -6, right: 0, width: TOUCH_SIZE },
  thumb: { backgroundColor: colors.red },
});
