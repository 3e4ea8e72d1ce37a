import { formatPhone, type Contact, type Fulfilment } from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { roomForText } from '../../theme';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Flex';
import { GlyphButton } from '../ui/GlyphButton';
import { Panel } from '../ui/Panel';

// A tablet may have no dialler; the number is on screen to be copied.
const reach = (scheme: 'tel' | 'sms', phone: string) =>
  void Linking.openURL(`${scheme}:${phone}`).catch(() => {});

export function CallButton({ contact: { name, phone } }: { contact: Contact }) {
  const { t } = useTranslation();
  return (
    <GlyphButton
      outlined
      icon="phone"
      label={t('quote.call', { name })}
      onPress={() => reach('tel', phone)}
    />
  );
}

const WAY_GLYPHS = {
  delivery: 'truck-outline',
  pickup: 'storefront-outline',
  onsite: 'map-marker-outline',
} as const;

export function ContactPanel({
  contact,
  way,
}: {
  contact: Contact;
  way: Fulfilment | null;
}) {
  const { t } = useTranslation();
  const { name, phone, address } = contact;
  return (
    <Panel>
      <Row wrap>
        <Column gap="none" style={roomForText(150)}>
          <AppText variant="strong">{name}</AppText>
          <AppText selectable>{formatPhone(phone)}</AppText>
        </Column>
        <Row>
          <CallButton contact={contact} />
          <GlyphButton
            outlined
            icon="message-text-outline"
            label={t('quote.message', { name })}
            onPress={() => reach('sms', phone)}
          />
        </Row>
      </Row>
      <AppText selectable>{address}</AppText>
      {way && (
        <Row>
          <Chip icon={WAY_GLYPHS[way]} label={t(`job.chosen.${way}`)} />
        </Row>
      )}
    </Panel>
  );
}
