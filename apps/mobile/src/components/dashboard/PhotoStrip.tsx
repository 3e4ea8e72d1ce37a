import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import { colors, radii } from '../../theme';
import type { RemotePhoto } from '../../utils/jobs/forms';
import { BottomSheet } from '../overlays/BottomSheet';
import { Row } from '../ui/Flex';
import { Glyph } from '../ui/Glyph';
import { Touchable } from '../ui/Touchable';
import { LargePhoto } from './LargePhoto';

/** Thumbnails that open large. */
export function PhotoStrip({ photos }: { photos: readonly RemotePhoto[] }) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState({ index: 0, visible: false });
  if (photos.length === 0) return null;
  const nameOf = (index: number) => t('common.photo', { number: index + 1 });
  return (
    <Row wrap>
      {photos.map(({ uri, retry }, index) => (
        <Touchable
          key={index}
          aria-label={
            retry ? t('photoTray.reload', { number: index + 1 }) : nameOf(index)
          }
          disabled={!uri && !retry}
          onPress={retry ?? (() => setOpened({ index, visible: true }))}
          style={sheet.thumbnail}
        >
          {uri ? (
            <>
              {/* What shows until the photo comes, and with no signal. */}
              <Glyph name="camera-outline" color="inkFaint" />
              <Image source={{ uri }} style={StyleSheet.absoluteFill} />
            </>
          ) : retry ? (
            <Glyph name="reload" color="inkSoft" />
          ) : (
            <ActivityIndicator color={colors.inkSoft} aria-hidden />
          )}
        </Touchable>
      ))}
      <BottomSheet
        visible={opened.visible}
        title={nameOf(opened.index)}
        onClose={() => setOpened({ ...opened, visible: false })}
      >
        <LargePhoto
          uri={photos[opened.index]?.uri}
          label={nameOf(opened.index)}
          aspectRatio={0.9}
        />
      </BottomSheet>
    </Row>
  );
}

const sheet = StyleSheet.create({
  thumbnail: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.row,
    backgroundColor: colors.sectionHead,
  },
});
