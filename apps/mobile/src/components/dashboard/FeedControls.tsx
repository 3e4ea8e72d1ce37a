import type { FeedFilter } from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { roomForText, TOUCH_SIZE } from '../../theme';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { Glyph } from '../ui/Glyph';
import { Touchable } from '../ui/Touchable';

interface Props {
  place: string;
  choices: Omit<FeedFilter, 'lat' | 'lng'>;
  onPlace: () => void;
  onFilters: () => void;
}

export function FeedControls({ place, choices, onPlace, onFilters }: Props) {
  const { t } = useTranslation();
  const where = `${place} · ${choices.radius} km`;
  const count = choices.fulfilment.length + choices.specialty.length;
  return (
    <Row wrap>
      <Touchable
        aria-label={t('feed.changePlace', { place: where })}
        onPress={onPlace}
        style={sheet.place}
      >
        <Glyph name="map-marker" size={20} color="brand" />
        <AppText variant="strong">{where}</AppText>
        <Glyph name="chevron-down" size={20} />
      </Touchable>
      <ActionButton
        look="small"
        icon="tune-variant"
        label={
          count > 0 ? `${t('feed.filters')} (${count})` : t('feed.filters')
        }
        onPress={onFilters}
      />
    </Row>
  );
}

const sheet = StyleSheet.create({
  place: {
    ...roomForText(140),
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
