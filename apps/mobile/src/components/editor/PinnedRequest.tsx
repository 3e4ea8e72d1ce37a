import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useEditor } from '../../context/EditorContext';
import { photoAddress } from '../../services/photos';
import { colors, radii, space, TOUCH_SIZE } from '../../theme';
import { joinFacts, writeVehicle } from '../../utils/wording';
import { LargePhoto } from '../dashboard/LargePhoto';
import { VehiclePanel } from '../dashboard/VehiclePanel';
import { BottomSheet } from '../overlays/BottomSheet';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Flex';
import { Glyph } from '../ui/Glyph';
import { GradientFill } from '../ui/GradientFill';
import { Touchable } from '../ui/Touchable';

/** Keeps the vehicle and the photos in view however far the editor is scrolled. */
export function PinnedRequest() {
  const { t } = useTranslation();
  const { vehicle, photos, title, description } = useEditor().request;
  const [isOpen, setOpen] = useState(false);
  if (!vehicle && photos.length === 0) return null;
  const uris = photos.map(photoAddress);
  const photoCount = t('editor.photos', { count: photos.length });
  const facts =
    vehicle &&
    joinFacts(
      vehicle.engine && t('request.engine', { engine: vehicle.engine }),
      photos.length > 0 && photoCount,
    );
  return (
    <>
      <Touchable
        accessibilityHint={t('editor.seeRequest')}
        onPress={() => setOpen(true)}
      >
        <GradientFill from="card" to="vehiclePanel" />
        <Row gap="md" style={sheet.strip}>
          {vehicle && (
            <Glyph
              name={vehicle.type === 'car' ? 'car-side' : 'motorbike'}
              size={40}
              color="inkSoft"
            />
          )}
          <Column fill gap="none">
            <AppText
              variant="headline"
              color="redDeep"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
            >
              {vehicle ? writeVehicle(vehicle) : photoCount}
            </AppText>
            <AppText
              variant="detail"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {facts || t('editor.seeRequest')}
            </AppText>
          </Column>
          {uris[0] ? (
            <Image source={{ uri: uris[0] }} style={sheet.thumbnail} />
          ) : null}
        </Row>
      </Touchable>
      <BottomSheet
        visible={isOpen}
        title={title}
        onClose={() => setOpen(false)}
      >
        {vehicle && <VehiclePanel vehicle={vehicle} />}
        {description ? <AppText>{description}</AppText> : null}
        {uris.map((uri, index) => (
          <LargePhoto
            key={index}
            uri={uri}
            label={t('common.photo', { number: index + 1 })}
            aspectRatio={4 / 3}
          />
        ))}
      </BottomSheet>
    </>
  );
}

const sheet = StyleSheet.create({
  strip: { paddingHorizontal: space.lg, paddingVertical: 6 },
  thumbnail: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: radii.row,
    backgroundColor: colors.sectionHead,
  },
});
