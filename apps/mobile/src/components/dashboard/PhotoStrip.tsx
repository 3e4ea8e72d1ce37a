import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { colors, radii } from '../../theme';
import { BottomSheet } from '../overlays/BottomSheet';
import { Row } from '../ui/Flex';
import { Touchable } from '../ui/Touchable';

/** Thumbnails that open large. */
export function PhotoStrip({ uris }: { uris: readonly string[] }) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState({ index: 0, visible: false });
  if (uris.length === 0) return null;
  const nameOf = (index: number) => t('common.photo', { number: index + 1 });
  return (
    <Row wrap>
      {uris.map((uri, index) => (
        <Touchable
          key={index}
          aria-label={nameOf(index)}
          onPress={() => setOpened({ index, visible: true })}
        >
          <Image source={{ uri }} style={sheet.thumbnail} />
        </Touchable>
      ))}
      <BottomSheet
        visible={opened.visible}
        title={nameOf(opened.index)}
        onClose={() => setOpened({ ...opened, visible: false })}
      >
        <Image
          source={{ uri: uris[opened.index] }}
          accessibilityLabel={nameOf(opened.index)}
          resizeMode="contain"
          style={sheet.large}
        />
      </BottomSheet>
    </Row>
  );
}

const sheet = StyleSheet.create({
  thumbnail: {
    width: 72,
    height: 72,
    borderRadius: radii.row,
    backgroundColor: colors.sectionHead,
  },
  large: { width: '100%', aspectRatio: 0.9 },
});
