import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { AppText } from './AppText';

/** A count on the corner of an icon. The control's own label speaks it. */
export function CountDot({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <View style={sheet.dot} aria-hidden>
      <AppText variant="chip" allowFontScaling={false} numberOfLines={1}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const sheet = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 18,
    height: 18,
    borderRadius: 9,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.amber,
  },
});
