import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, column, radii, space } from '../../theme';
import { AppText } from '../ui/AppText';
import { CountDot } from '../ui/CountDot';
import { Glyph, type GlyphName } from '../ui/Glyph';
import { Touchable } from '../ui/Touchable';

interface Tile {
  label: string;
  icon: GlyphName;
  active: boolean;
  unread: number;
  onPress: () => void;
}

export function TileTabBar({ tiles }: { tiles: Tile[] }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[sheet.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}
    >
      <View role="tablist" style={[sheet.tiles, column]}>
        {tiles.map(({ label, icon, active, unread, onPress }) => (
          <Touchable
            key={icon}
            role="tab"
            aria-selected={active}
            aria-label={
              unread > 0
                ? t('tabs.unread', { tab: label, count: unread })
                : label
            }
            onPress={onPress}
            style={[sheet.tile, active && sheet.active]}
          >
            <View style={sheet.icon}>
              <Glyph name={icon} size={24} color={active ? 'onColor' : 'ink'} />
              <CountDot count={unread} />
            </View>
            <AppText
              variant="detail"
              color={active ? 'onColor' : 'ink'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const sheet = StyleSheet.create({
  bar: {
    paddingTop: 6,
    paddingHorizontal: space.sm,
    backgroundColor: colors.tabBar,
  },
  tiles: { flexDirection: 'row' },
  tile: {
    flexGrow: 1,
    minWidth: '21%',
    minHeight: 60,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.sheet,
  },
  active: { backgroundColor: colors.red },
  icon: { width: 52, alignItems: 'center' },
});
