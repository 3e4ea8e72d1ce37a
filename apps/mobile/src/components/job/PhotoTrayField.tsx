import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { colors, radii, space, TOUCH_SIZE } from '../../theme';
import { describeFailure, failedWith } from '../../utils/failures';
import { PHOTO_SOURCES, type PhotoTray } from '../../utils/jobs/forms';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Callout } from '../ui/Callout';
import { FieldError } from '../ui/FieldError';
import { Column, Row } from '../ui/Flex';
import { Glyph } from '../ui/Glyph';
import { Touchable } from '../ui/Touchable';

export function PhotoTrayField({
  tray,
  isLocked,
}: {
  tray: PhotoTray;
  isLocked: boolean;
}) {
  const { t } = useTranslation();
  const { photos, most, error } = tray;
  return (
    <Column>
      <AppText variant="label" color="inkSoft">
        {t('photoTray.count', { count: photos.length, most })}
      </AppText>
      {photos.length > 0 && (
        <Row wrap>
          {photos.map(({ id, uri }, index) => (
            <View key={id}>
              <Image source={{ uri }} style={sheet.photo} />
              <Touchable
                aria-label={t('photoTray.remove', { number: index + 1 })}
                disabled={isLocked || tray.isAdding}
                onPress={() => tray.remove(id)}
                style={sheet.corner}
              >
                <View style={sheet.cross}>
                  <Glyph name="close" size={16} color="onColor" />
                </View>
              </Touchable>
            </View>
          ))}
        </Row>
      )}
      {photos.length < most && (
        <Row wrap>
          {PHOTO_SOURCES.map(source => (
            <ActionButton
              key={source}
              look="small"
              icon={
                source === 'camera' ? 'camera-outline' : 'image-plus-outline'
              }
              label={t(`photoTray.${source}`)}
              busy={tray.isAdding}
              disabled={isLocked}
              onPress={() => tray.add(source)}
            />
          ))}
        </Row>
      )}
      {tray.mayLackCamera && (
        <Callout isAnnounced text={t('photoTray.darkCamera')} />
      )}
      {error ? (
        <FieldError
          text={
            failedWith(error, 'bad_photo')
              ? describeFailure(error)
              : t('photoTray.unavailable')
          }
        />
      ) : null}
    </Column>
  );
}

const sheet = StyleSheet.create({
  photo: {
    width: 88,
    height: 88,
    borderRadius: radii.row,
    backgroundColor: colors.sectionHead,
  },
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: space.xs,
  },
  cross: {
    padding: space.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.ink,
  },
});
