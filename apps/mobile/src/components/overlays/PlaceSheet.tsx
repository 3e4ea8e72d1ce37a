import { PLACES, searchFor, type Place } from '@cotiza/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Callout } from '../ui/Callout';
import { SearchBox } from '../ui/SearchBox';
import { Touchable } from '../ui/Touchable';
import { BottomSheet } from './BottomSheet';

export interface Locating {
  state: 'idle' | 'locating' | 'unknown' | 'abroad';
  locate: () => Promise<Place | null>;
}

interface Props {
  visible: boolean;
  locating: Locating;
  onChoose: (place: Place, fromPhone: boolean) => void;
  onClose: () => void;
}

const MOST_SHOWN = 40;

export function PlaceSheet({ visible, locating, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [hasAsked, setAsked] = useState(false);
  const found = useMemo(() => {
    if (!visible) return [];
    const matches = searchFor(search);
    const byName = PLACES.filter(place => matches(place.name));
    return [
      ...new Set([
        ...byName,
        ...PLACES.filter(place => matches(`${place.name} ${place.region}`)),
      ]),
    ].slice(0, MOST_SHOWN);
  }, [search, visible]);

  function choose(place: Place | null, fromPhone: boolean) {
    setAsked(!place);
    if (!place) return;
    onChoose(place, fromPhone);
    setSearch('');
    onClose();
  }

  return (
    <BottomSheet visible={visible} title={t('places.title')} onClose={onClose}>
      <View>
        <SearchBox
          label={t('places.search')}
          value={search}
          onChange={setSearch}
        />
      </View>
      <ActionButton
        look="small"
        icon="crosshairs-gps"
        label={t('places.useMyLocation')}
        busy={locating.state === 'locating'}
        onPress={() =>
          void locating.locate().then(place => choose(place, true))
        }
      />
      {hasAsked && <Callout tone="error" text={t('places.noLocation')} />}
      <View style={sheet.results}>
        {visible && found.length === 0 && (
          <AppText color="inkSoft">{t('places.noMatch')}</AppText>
        )}
        {found.map(place => (
          <Touchable
            key={`${place.name}${place.lat}`}
            onPress={() => choose(place, false)}
            style={sheet.place}
          >
            <AppText variant="strong">{place.name}</AppText>
            <AppText variant="detail" color="inkFaint">
              {place.region}
            </AppText>
          </Touchable>
        ))}
      </View>
    </BottomSheet>
  );
}

const sheet = StyleSheet.create({
  // Keeps the search box from jumping as the list narrows.
  results: { minHeight: 640 },
  place: {
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
  },
});
