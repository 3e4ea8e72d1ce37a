import {
  LIMITS,
  nearestPlace,
  type Business,
  type GeoPoint,
} from '@cotiza/domain';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeFieldError } from '../../utils/failures';
import { AreaMap } from '../map/AreaMap';
import { PlaceSheet, type Locating } from '../overlays/PlaceSheet';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { FieldError } from '../ui/FieldError';
import { Row } from '../ui/Flex';
import { SpecialtyChoices } from '../ui/SpecialtyChoices';
import { TextField } from '../ui/TextField';
import { wrappingLine } from '../ui/wrappingLine';
import { CategoryTiles } from './CategoryTiles';

interface Props {
  control: Control<Business>;
  locating: Locating;
  /** Fields that go under the name. */
  children?: ReactNode;
}

/** A business's name, kind, specialties and pin, for signing up and for editing. */
export function BusinessFields({ control, locating, children }: Props) {
  const { t } = useTranslation();
  const [isFinding, setFinding] = useState(false);
  const { field: name, fieldState: nameState } = useController({
    control,
    name: 'businessName',
  });
  const { field: category } = useController({ control, name: 'category' });
  const { field: specialties } = useController({
    control,
    name: 'specialties',
  });
  const { field: lat, fieldState: latState } = useController({
    control,
    name: 'lat',
  });
  const { field: lng, fieldState: lngState } = useController({
    control,
    name: 'lng',
  });
  const pin = { lat: lat.value, lng: lng.value };

  function movePin(point: GeoPoint) {
    lat.onChange(point.lat);
    lng.onChange(point.lng);
  }

  return (
    <>
      <TextField
        ref={name.ref}
        label={t('auth.businessName')}
        value={name.value}
        {...wrappingLine(name.onChange)}
        maxLength={LIMITS.businessNameLength}
        autoCapitalize="words"
        error={
          nameState.error?.type === 'too_small'
            ? t('auth.nameTooShort')
            : describeFieldError(nameState.error)
        }
      />
      {children}
      <AppText variant="strong">{t('auth.category')}</AppText>
      <CategoryTiles
        value={category.value}
        onChange={chosen => {
          if (chosen !== category.value) specialties.onChange([]);
          category.onChange(chosen);
        }}
      />
      <SpecialtyChoices
        label={t('auth.specialties')}
        category={category.value}
        chosen={specialties.value}
        onChange={specialties.onChange}
      />
      <Row apart wrap>
        <AppText variant="strong">{t('auth.location')}</AppText>
        <ActionButton
          look="link"
          icon="magnify"
          label={t('auth.findPlace')}
          onPress={() => setFinding(true)}
        />
      </Row>
      <AreaMap point={pin} onMove={movePin} />
      <AppText variant="detail" color="inkFaint">
        {t('auth.movePin', { place: nearestPlace(pin).name })}
      </AppText>
      <FieldError text={describeFieldError(latState.error ?? lngState.error)} />
      <PlaceSheet
        visible={isFinding}
        locating={locating}
        onChoose={movePin}
        onClose={() => setFinding(false)}
      />
    </>
  );
}
