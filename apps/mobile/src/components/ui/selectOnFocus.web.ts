import type { TextInputProps } from 'react-native';

/** react-native-web selects a moment after the focus, which would eat a fast typist's first digit. */
export const selectOnFocus = (onFocus: () => void): TextInputProps => ({
  onFocus(event) {
    (event.target as unknown as HTMLInputElement).select();
    onFocus();
  },
});
