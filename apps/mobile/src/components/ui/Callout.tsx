import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, space, TOUCH_SIZE, type ColorName } from '../../theme';
import { describeFailure } from '../../utils/failures';
import { useAnnouncement } from './announcements';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Glyph, type GlyphName } from './Glyph';

const TONES = {
  info: ['tabBar', 'inkSoft', 'information-outline'],
  warning: ['amberTint', 'orange', 'alert-outline'],
  error: ['redTint', 'red', 'alert-circle-outline'],
  success: ['greenTint', 'green', 'check-circle-outline'],
  offer: ['redTint', 'red', 'history'],
} as const satisfies Record<
  string,
  readonly [fill: ColorName, accent: ColorName, GlyphName]
>;

interface Props {
  text: string;
  tone?: keyof typeof TONES;
  icon?: GlyphName;
  /** A screen reader says it when it appears, as it does every error. */
  isAnnounced?: boolean;
  /** An action at the right. */
  children?: ReactNode;
}

export function Callout({
  text,
  tone = 'info',
  icon,
  isAnnounced = tone === 'error',
  children,
}: Props) {
  const [fill, accent, usualIcon] = TONES[tone];
  useAnnouncement(isAnnounced && text);
  return (
    <Row wrap style={[sheet.callout, { backgroundColor: colors[fill] }]}>
      <Glyph name={icon ?? usualIcon} size={20} color={accent} />
      <AppText role={isAnnounced ? 'alert' : undefined} style={sheet.text}>
        {text}
      </AppText>
      {children}
    </Row>
  );
}

/** Says why a call failed, in the user's language. Nothing shows while there is no error. */
export const FailureCallout = ({ error }: { error: unknown }) =>
  error ? <Callout tone="error" text={describeFailure(error)} /> : null;

const sheet = StyleSheet.create({
  callout: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingHorizontal: space.md,
    borderRadius: radii.row,
  },
  text: { flexGrow: 1, flexBasis: 120, paddingVertical: space.md },
});
