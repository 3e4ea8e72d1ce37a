import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import { useAnnouncement } from '../ui/announcements';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Flex';
import { Glyph, type GlyphName } from '../ui/Glyph';

interface Props {
  icon: GlyphName;
  title: string;
  text?: string;
  /** Green, for a success. */
  isGood?: boolean;
  /** For how something that the user waited for turned out. */
  isAnnounced?: boolean;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyView({
  icon,
  title,
  text,
  isGood,
  isAnnounced,
  children,
}: Props) {
  useAnnouncement(isAnnounced && `${title}. ${text ?? ''}`);
  return (
    <Column
      gap="md"
      role={isAnnounced ? 'alert' : undefined}
      aria-live={isAnnounced ? undefined : 'polite'}
      style={sheet.view}
    >
      <View
        style={[sheet.disc, isGood && { backgroundColor: colors.greenTint }]}
      >
        <Glyph name={icon} size={36} color={isGood ? 'green' : 'brand'} />
      </View>
      <AppText variant="headline" centered>
        {title}
      </AppText>
      {text ? (
        <AppText color="inkSoft" centered>
          {text}
        </AppText>
      ) : null}
      <Column>{children}</Column>
    </Column>
  );
}

const sheet = StyleSheet.create({
  view: { paddingVertical: 40, paddingHorizontal: space.lg },
  disc: {
    width: 72,
    height: 72,
    borderRadius: 36,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.redTint,
  },
});
