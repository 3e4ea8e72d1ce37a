import { nearestPlace } from '@cotiza/domain';
import Constants from 'expo-constants';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { colors, radii } from '../../theme';
import { DrawnMap } from './DrawnMap';
import { AREA_RADIUS_KM, MAP_HEIGHT, type MapProps } from './mapProps';

// Android's map view crashes without a Google key; Apple's needs none.
const hasTiles =
  Platform.OS === 'ios' ||
  Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
const SPAN_DEGREES = 0.03;

function TiledMap({ point, onMove }: MapProps) {
  const { t } = useTranslation();
  const map = useRef<MapView>(null);
  // Only the centre follows the pin: setting `region` would undo the user's zoom at every tap.
  useEffect(() => {
    map.current?.animateCamera({
      center: { latitude: point.lat, longitude: point.lng },
    });
  }, [point.lat, point.lng]);
  const centre = { latitude: point.lat, longitude: point.lng };
  return (
    <View style={sheet.frame}>
      <MapView
        ref={map}
        style={StyleSheet.absoluteFill}
        aria-label={t('places.map', { place: nearestPlace(point).name })}
        initialRegion={{
          ...centre,
          latitudeDelta: SPAN_DEGREES,
          longitudeDelta: SPAN_DEGREES,
        }}
        scrollEnabled={Boolean(onMove)}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        onPress={({ nativeEvent: { coordinate } }) =>
          onMove?.({ lat: coordinate.latitude, lng: coordinate.longitude })
        }
      >
        {onMove ? (
          <Marker coordinate={centre} />
        ) : (
          <Circle
            center={centre}
            radius={AREA_RADIUS_KM * 1000}
            strokeColor={colors.brand}
            strokeWidth={2}
          />
        )}
      </MapView>
    </View>
  );
}

export const AreaMap = hasTiles ? TiledMap : DrawnMap;

const sheet = StyleSheet.create({
  frame: {
    height: MAP_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.summary,
  },
});
