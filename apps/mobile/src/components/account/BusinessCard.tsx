import { formatPhone, type ProviderProfile } from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, isTextLarge } from '../../theme';
import { joinFacts } from '../../utils/wording';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Flex';
import { Glyph } from '../ui/Glyph';
import { Divider, Panel } from '../ui/Panel';

const COMPANY_FORM = /^(srl|eirl|sas?)$/i;

function initialsOf(name: string) {
  const words = name
    .split(/\s+/)
    .filter(
      (word, index) =>
        index === 0 || !COMPANY_FORM.test(word.replace(/\./g, '')),
    );
  return [words[0], words.slice(1).pop()]
    .map(word => [...(word ?? '')][0] ?? '')
    .join('')
    .toUpperCase();
}

export function BusinessCard({ profile }: { profile: ProviderProfile }) {
  const { t } = useTranslation();
  const { businessName, ratingAvg, ratingCount } = profile;
  return (
    <Panel look="card">
      <Row gap="md">
        {!isTextLarge() && (
          <View style={sheet.avatar} aria-hidden>
            <AppText variant="total" color="onColor" allowFontScaling={false}>
              {initialsOf(businessName)}
            </AppText>
          </View>
        )}
        <Column fill gap="none">
          <AppText variant="headline">{businessName}</AppText>
          <AppText variant="detail" color="inkFaint">
            {joinFacts(t(`category.${profile.category}`), profile.areaLabel)}
          </AppText>
          <AppText variant="detail" color="inkFaint">
            {formatPhone(profile.phone)}
          </AppText>
        </Column>
      </Row>
      <Divider />
      <Row wrap>
        <Glyph name={ratingCount > 0 ? 'star' : 'star-outline'} color="amber" />
        <AppText variant="strong">
          {t('account.ratings', {
            count: ratingCount,
            average: ratingAvg.toFixed(1),
          })}
        </AppText>
        {profile.badges.map(badge => (
          <Chip
            key={badge}
            tone={badge === 'verified' ? 'blue' : 'green'}
            icon="check-decagram"
            label={t(`badge.${badge}`)}
          />
        ))}
      </Row>
    </Panel>
  );
}

const sheet = StyleSheet.create({
  avatar: {
    width: 56,
    height: 56,
    borderRadius: 28,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.red,
  },
});
