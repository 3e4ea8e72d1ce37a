import { nearestPlace } from '@cotiza/domain';
import Constants from 'expo-constants';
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

export function AreaMap({ point, onMove }: MapProps) {
  const { t } = useTranslation();
  if (!hasTiles) return <DrawnMap point={point} onMove={onMove} />;
  const centre = { latitude: point.lat, longitude: point.lng };
  return (
    <View style={sheet.frame}>
      <MapView
        style={StyleSheet.absoluteFill}
        aria-label={t('places.map', { place: nearestPlace(point).name })}
        region={{
          ...centre,
          latitudeDelta: SPAN_DEGREES,
          longitudeDelta: SPAN_DEGREES,
        }}
        scrollEnabled={Boolean(onMove)}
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

const sheet = StyleSheet.create({
  frame: {
    height: MAP_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.summary,
  },
});
