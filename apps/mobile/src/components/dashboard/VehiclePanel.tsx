import type { Vehicle } from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, space } from '../../theme';
import { joinFacts, writeVehicle } from '../../utils/wording';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Flex';
import { Glyph } from '../ui/Glyph';
import { GradientFill } from '../ui/GradientFill';

export function VehiclePanel({
  vehicle,
  detail,
}: {
  vehicle: Vehicle;
  detail?: string;
}) {
  const { t } = useTranslation();
  const facts = joinFacts(
    vehicle.engine && t('request.engine', { engine: vehicle.engine }),
    detail,
  );
  return (
    <Column style={sheet.panel}>
      <GradientFill from="card" to="vehiclePanel" />
      <Row gap="lg" style={sheet.content}>
        <Glyph
          name={vehicle.type === 'car' ? 'car-side' : 'motorbike'}
          size={52}
          color="inkSoft"
        />
        <Column fill gap="none">
          <AppText variant="headline" color="redDeep">
            {writeVehicle(vehicle)}
          </AppText>
          {facts ? <AppText variant="detail">{facts}</AppText> : null}
        </Column>
      </Row>
    </Column>
  );
}

const sheet = StyleSheet.create({
  panel: { overflow: 'hidden', borderRadius: radii.sheet },
  content: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
