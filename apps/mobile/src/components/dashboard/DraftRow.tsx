import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, space } from '../../theme';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { GlyphButton } from '../ui/GlyphButton';
import { Touchable } from '../ui/Touchable';

interface Props {
  title: string;
  detail: string;
  onOpen: () => void;
  onDiscard: () => void;
}

export function DraftRow({ title, detail, onOpen, onDiscard }: Props) {
  const { t } = useTranslation();
  return (
    <Row gap="none" style={sheet.row}>
      <Touchable onPress={onOpen} style={sheet.summary}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="detail" color="inkFaint">
          {detail}
        </AppText>
      </Touchable>
      <GlyphButton
        icon="trash-can-outline"
        label={t('myQuotes.discardDraft', { title })}
        onPress={onDiscard}
      />
    </Row>
  );
}

const sheet = StyleSheet.create({
  row: {
    paddingRight: space.xs,
    borderRadius: radii.row,
    borderLeftWidth: 4,
    borderLeftColor: colors.amber,
    backgroundColor: colors.card,
  },
  summary: { flex: 1, padding: space.md },
});
