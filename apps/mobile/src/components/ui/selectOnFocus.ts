import type { TextInputProps } from 'react-native';

/** Props that select a field's text on focus, so that typing replaces it. */
export const selectOnFocus = (
  onFocus: () => void,
  isFocused: boolean,
): TextInputProps => ({
  // Left on, Android selects again at the next layout, which on a slow phone eats the first digit.
  selectTextOnFocus: !isFocused,
  onFocus,
});
