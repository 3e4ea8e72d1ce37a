import type { PostedRequest, RequestKind } from '@cotiza/domain';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { Glyph, type GlyphName } from '../ui/Glyph';

export const KIND_GLYPHS: Record<RequestKind, GlyphName> = {
  materials: 'wall',
  service: 'pipe-wrench',
  parts: 'car-cog',
  repair: 'car-wrench',
};

export function KindTile({ request }: { request: PostedRequest }) {
  return (
    <View style={sheet.tile}>
      <Glyph
        name={
          request.vehicle?.type === 'motorcycle'
            ? 'motorbike'
            : KIND_GLYPHS[request.kind]
        }
        size={24}
        color="brand"
      />
    </View>
  );
}

const sheet = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.redTint,
  },
});
