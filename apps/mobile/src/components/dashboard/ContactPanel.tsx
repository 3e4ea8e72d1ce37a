import { formatPhone, type Contact } from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Flex';
import { GlyphButton } from '../ui/GlyphButton';
import { Panel } from '../ui/Panel';

// A tablet may have no dialler; the number is on screen to be copied.
const reach = (scheme: 'tel' | 'sms', phone: string) =>
  void Linking.openURL(`${scheme}:${phone}`).catch(() => {});

export function ContactPanel({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const { name, phone, address } = contact;
  return (
    <Panel>
      <Row>
        <Column fill gap="none">
          <AppText variant="strong">{name}</AppText>
          <AppText selectable>{formatPhone(phone)}</AppText>
          <AppText variant="detail" color="inkFaint" selectable>
            {address}
          </AppText>
        </Column>
        <GlyphButton
          outlined
          icon="phone"
          label={t('quote.call', { name })}
          onPress={() => reach('tel', phone)}
        />
        <GlyphButton
          outlined
          icon="message-text-outline"
          label={t('quote.message', { name })}
          onPress={() => reach('sms', phone)}
        />
      </Row>
    </Panel>
  );
}
