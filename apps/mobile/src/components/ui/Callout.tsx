import type { ReactNode } from 'react';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { colors, radii, space, TOUCH_SIZE, type ColorName } from '../../theme';
import { describeFailure } from '../../utils/failures';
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
  /** An action at the right. */
  children?: ReactNode;
}

export function Callout({ text, tone = 'info', icon, children }: Props) {
  const [fill, accent, usualIcon] = TONES[tone];
  const isError = tone === 'error';
  useEffect(() => {
    if (isError) AccessibilityInfo.announceForAccessibility(text);
  }, [isError, text]);
  return (
    <Row wrap style={[sheet.callout, { backgroundColor: colors[fill] }]}>
      <Glyph name={icon ?? usualIcon} size={20} color={accent} />
      <AppText role={isError ? 'alert' : undefined} style={sheet.text}>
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
