import type { TextInputProps } from 'react-native';

/** Props that select a field's text on focus, so that typing replaces it. */
export const selectOnFocus = (onFocus: () => void): TextInputProps => ({
  selectTextOnFocus: true,
  onFocus,
});
