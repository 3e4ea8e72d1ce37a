import {
  EARTH_RADIUS_KM,
  nearestPlace,
  PLACES,
  toRadians,
  type GeoPoint,
} from '@cotiza/domain';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import provinces from '../../assets/provinces.generated.json';
import { colors, radii, space, typography } from '../../theme';
import { Column } from '../ui/Flex';
import { Glyph } from '../ui/Glyph';
import { GlyphButton } from '../ui/GlyphButton';
import { AREA_RADIUS_KM, MAP_HEIGHT, type MapProps } from './mapProps';

const KM_PER_DEGREE = toRadians(EARTH_RADIUS_KM);
const PIXELS_PER_KM = [0.8, 3, 10, 32, 90];
const PIN_SIZE = 36;

function projection(centre: GeoPoint, width: number, pixelsPerKm: number) {
  const perLat = pixelsPerKm * KM_PER_DEGREE;
  const perLng = perLat * Math.cos(toRadians(centre.lat));
  return {
    toScreen: ({ lat, lng }: GeoPoint) => ({
      x: width / 2 + (lng - centre.lng) * perLng,
      y: MAP_HEIGHT / 2 - (lat - centre.lat) * perLat,
    }),
    toPoint: (x: number, y: number) => ({
      lat: centre.lat - (y - MAP_HEIGHT / 2) / perLat,
      lng: centre.lng + (x - width / 2) / perLng,
    }),
  };
}
type Projection = ReturnType<typeof projection>;

function outlines({ toScreen }: Projection) {
  const corner = ([lng = 0, lat = 0]: number[]) => {
    const { x, y } = toScreen({ lat, lng });
    return `${Math.round(x)} ${Math.round(y)}`;
  };
  return provinces.map(ring => `M${ring.map(corner).join('L')}Z`).join('');
}

/** The places in view, leaving out any whose name would run into another's or off the edge. */
function labels({ toScreen }: Projection, width: number) {
  const placed: { name: string; x: number; y: number; half: number }[] = [];
  for (const place of PLACES.slice(1)) {
    const label = {
      name: place.name,
      half: place.name.length * 3 + 4,
      ...toScreen(place),
    };
    const fits =
      label.x > label.half &&
      label.x < width - label.half &&
      label.y > 6 &&
      label.y < MAP_HEIGHT - 18;
    if (
      fits &&
      !placed.some(
        other =>
          Math.abs(other.x - label.x) < other.half + label.half &&
          Math.abs(other.y - label.y) < 22,
      )
    )
      placed.push(label);
  }
  return placed;
}

/** A map drawn from the bundled outlines and places. It needs no key and no signal. */
export function DrawnMap({ point, onMove }: MapProps) {
  const { t } = useTranslation();
  const frame = useRef<View>(null);
  const [width, setWidth] = useState(0);
  const [zoom, setZoom] = useState(3);
  const pixelsPerKm = PIXELS_PER_KM[zoom] ?? 1;
  const view = projection(point, width, pixelsPerKm);

  function movePin({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    // A key press has no position.
    if (pageX)
      frame.current?.measure((_x, _y, _width, _height, left, top) =>
        onMove?.(view.toPoint(pageX - left, pageY - top)),
      );
  }

  return (
    <View
      ref={frame}
      style={sheet.frame}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Pressable
        role="img"
        aria-label={t('places.map', { place: nearestPlace(point).name })}
        onPress={movePin}
        focusable={false}
      >
        {width > 0 && (
          <Svg width={width} height={MAP_HEIGHT}>
            <Path
              d={outlines(view)}
              fill={colors.land}
              stroke={colors.divider}
            />
            {labels(view, width).map(({ name, x, y }) => (
              <G key={`${name}${x}`}>
                <Circle cx={x} cy={y} r={2} fill={colors.fieldBorder} />
                <SvgText
                  x={x}
                  y={y + 13}
                  fontSize={10}
                  fontFamily={typography.chip.fontFamily}
                  textAnchor="middle"
                  fill={colors.inkSoft}
                >
                  {name}
                </SvgText>
              </G>
            ))}
            {!onMove && (
              <Circle
                cx={width / 2}
                cy={MAP_HEIGHT / 2}
                r={Math.max(6, AREA_RADIUS_KM * pixelsPerKm)}
                fill={colors.brand}
                fillOpacity={0.18}
                stroke={colors.brand}
              />
            )}
          </Svg>
        )}
      </Pressable>
      {onMove && (
        <View style={[sheet.pin, { left: (width - PIN_SIZE) / 2 }]}>
          <Glyph name="map-marker" size={PIN_SIZE} color="red" />
        </View>
      )}
      <Column gap="none" style={sheet.zoom}>
        <GlyphButton
          icon="plus"
          label={t('places.zoomIn')}
          disabled={zoom === PIXELS_PER_KM.length - 1}
          onPress={() => setZoom(zoom + 1)}
        />
        <GlyphButton
          icon="minus"
          label={t('places.zoomOut')}
          disabled={zoom === 0}
          onPress={() => setZoom(zoom - 1)}
        />
      </Column>
    </View>
  );
}

const sheet = StyleSheet.create({
  frame: {
    height: MAP_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.summary,
    backgroundColor: colors.sea,
  },
  pin: {
    position: 'absolute',
    top: MAP_HEIGHT / 2 - PIN_SIZE + 3,
    pointerEvents: 'none',
  },
  zoom: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    borderRadius: radii.row,
    backgroundColor: colors.card,
  },
});
