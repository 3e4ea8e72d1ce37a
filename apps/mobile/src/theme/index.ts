import { PixelRatio, type TextStyle, type ViewStyle } from 'react-native';

export { colors, type ColorName } from './colors';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radii = {
  chip: 7,
  row: 8,
  summary: 10,
  sheet: 16,
  card: 17,
} as const;
export const TOUCH_SIZE = 44;
/** On a tablet or a desktop the app stays a readable column. */
export const column: ViewStyle = {
  width: '100%',
  maxWidth: 640,
  alignSelf: 'center',
};
const atTextSize = (width: number) => width * PixelRatio.getFontScale();

/** Words then need the room that ornaments beside them take. */
export const isTextLarge = () => PixelRatio.getFontScale() > 1.4;

/** Text in a row that wraps: with less than this width left to it, its neighbour goes to the next line. */
export const roomForText = (width: number) => ({
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: atTextSize(width),
});

/** Two choices to a row, or one with large text. */
export const halfRow = {
  flexGrow: 1,
  flexBasis: '45%',
  minWidth: Math.min(atTextSize(110), 240),
} as const;

/** For a field that shows its own focus, in place of the browser's ring. */
export const noFocusRing = { outlineStyle: 'solid', outlineWidth: 0 } as const;
/** A field of several lines grows with its text on a phone. A browser must be asked. */
export const growsWithText = { fieldSizing: 'content' } as TextStyle;

export const cardShadow = '0 1px 3px rgba(0, 0, 0, 0.06)';
export const floatingShadow = '0 4px 16px rgba(0, 0, 0, 0.25)';

const text = (
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
): TextStyle => ({ fontFamily, fontSize, lineHeight });
const figures: TextStyle = { fontVariant: ['tabular-nums'] };

export const typography = {
  hero: { ...text('Inter_700Bold', 40, 48), ...figures },
  title: text('Inter_700Bold', 24, 30),
  sheetTitle: text('Inter_600SemiBold', 22, 28),
  barTitle: text('Inter_600SemiBold', 20, 26),
  total: { ...text('Inter_700Bold', 20, 26), ...figures },
  headline: text('Inter_700Bold', 17, 22),
  amount: { ...text('Inter_600SemiBold', 15, 20), ...figures },
  strong: text('Inter_600SemiBold', 14, 19),
  body: text('Inter_400Regular', 14, 20),
  label: text('Inter_500Medium', 13, 17),
  chip: text('Inter_500Medium', 12, 16),
  detail: text('Inter_400Regular', 12, 16),
  // No line height: it shifts the text of an iOS field off centre.
  input: { fontFamily: 'Inter_400Regular', fontSize: 16 },
  amountInput: { fontFamily: 'Inter_600SemiBold', fontSize: 16, ...figures },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
