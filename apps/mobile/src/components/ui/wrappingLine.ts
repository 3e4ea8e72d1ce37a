import type { TextInputProps } from 'react-native';

/** Props for one line of text that wraps where it would scroll out of sight. The return key ends it. */
export const wrappingLine = (
  onChange: (text: string) => void,
): TextInputProps => ({
  multiline: true,
  blurOnSubmit: true,
  returnKeyType: 'done',
  onChangeText: text => onChange(text.replace(/\s*\n\s*/g, ' ')),
});
