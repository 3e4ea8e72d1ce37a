import { LIMITS } from '@cotiza/domain';
import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, TOUCH_SIZE } from '../../theme';
import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { GlyphButton } from './GlyphButton';
import { LiveText } from './LiveText';

interface Props {
  label: string;
  radius: number;
  onChange: (radius: number) => void;
}

/** The two buttons give an exact kilometre, and are what a screen reader or a keyboard uses. */
export function RadiusSlider({ label, radius, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Column gap="none">
      <Row apart wrap>
        <AppText variant="strong">{label}</AppText>
        <LiveText variant="amount" color="red">
          {t('filters.within', { radius })}
        </LiveText>
      </Row>
      <Row>
        <GlyphButton
          icon="minus"
          label={t('filters.nearer')}
          disabled={radius <= LIMITS.minRadiusKm}
          onPress={() => onChange(radius - 1)}
        />
        <View style={sheet.track} aria-hidden>
          <Slider
            value={radius}
            onValueChange={onChange}
            minimumValue={LIMITS.minRadiusKm}
            maximumValue={LIMITS.maxRadiusKm}
            step={1}
            tapToSeek
            minimumTrackTintColor={colors.brand}
            maximumTrackTintColor={colors.fieldBorder}
            thumbTintColor={colors.red}
            style={sheet.slider}
          />
        </View>
        <GlyphButton
          icon="plus"
          label={t('filters.farther')}
          disabled={radius >= LIMITS.maxRadiusKm}
          onPress={() => onChange(radius + 1)}
        />
      </Row>
    </Column>
  );
}

const sheet = StyleSheet.create({
  track: { flex: 1 },
  slider: { height: TOUCH_SIZE },
});
