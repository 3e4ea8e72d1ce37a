import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../theme';
import type { ButtonAction } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { ButtonPair } from '../ui/ButtonPair';
import { FailureCallout } from '../ui/Callout';
import { Glyph, type GlyphName } from '../ui/Glyph';
import { Pinned } from '../ui/Pinned';
import { Backdrop } from './Backdrop';

interface Props {
  visible: boolean;
  icon: GlyphName;
  title: string;
  text: string;
  confirm: ButtonAction;
  /** A failure keeps the dialog open, with the button offering a retry. */
  error?: unknown;
  onClose: () => void;
}

export function ConfirmDialog({
  visible,
  icon,
  title,
  text,
  confirm,
  error,
  onClose,
}: Props) {
  const { t } = useTranslation();
  return (
    <Backdrop visible={visible} label={title} onClose={onClose} place="centre">
      <View style={sheet.dialog}>
        <ScrollView focusable contentContainerStyle={sheet.content}>
          <View style={sheet.icon}>
            <Glyph name={icon} size={36} color="brand" />
          </View>
          <AppText variant="headline" role="heading" centered>
            {title}
          </AppText>
          <AppText color="inkSoft" centered>
            {text}
          </AppText>
        </ScrollView>
        <View style={sheet.foot}>
          <Pinned>
            <FailureCallout error={error} />
            <ButtonPair
              secondary={{ label: t('common.cancel'), onPress: onClose }}
              primary={
                error ? { ...confirm, label: t('common.retry') } : confirm
              }
            />
          </Pinned>
        </View>
      </View>
    </Backdrop>
  );
}

const sheet = StyleSheet.create({
  dialog: {
    width: '90%',
    maxWidth: 400,
    maxHeight: '85%',
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    borderTopWidth: 6,
    borderTopColor: colors.brand,
    backgroundColor: colors.card,
  },
  content: { padding: space.lg, gap: space.md },
  foot: { padding: space.lg, paddingTop: 0, gap: space.md },
  icon: { alignSelf: 'center' },
});
