import { REQUEST_KINDS, type RequestKind } from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, space } from '../../theme';
import { KIND_GLYPHS } from '../dashboard/KindTile';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { Glyph } from '../ui/Glyph';
import { Touchable } from '../ui/Touchable';

export function CategoryTiles({
  value,
  onChange,
}: {
  value: RequestKind;
  onChange: (category: RequestKind) => void;
}) {
  const { t } = useTranslation();
  return (
    <Row
      wrap
      role="radiogroup"
      aria-label={t('auth.category')}
      style={sheet.tiles}
    >
      {REQUEST_KINDS.map(category => {
        const chosen = category === value;
        return (
          <Touchable
            key={category}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(category)}
            style={[sheet.tile, chosen && sheet.chosen]}
          >
            <Glyph
              name={KIND_GLYPHS[category]}
              size={26}
              color={chosen ? 'onColor' : 'brand'}
            />
            <AppText variant="chip" color={chosen ? 'onColor' : 'ink'} centered>
              {t(`category.${category}`)}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const sheet = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 68,
    padding: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.summary,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
  },
  chosen: { borderColor: colors.red, backgroundColor: colors.red },
});
