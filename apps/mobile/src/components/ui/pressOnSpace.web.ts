import type { KeyboardEvent } from 'react';
import type { PressableProps } from 'react-native';

function onKeyDown(event: KeyboardEvent<HTMLElement>) {
  if (event.key !== ' ') return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

/** react-native-web gives the space bar to buttons alone. */
export const pressOnSpace = ({ role }: PressableProps) =>
  role === 'checkbox' || role === 'radio' || role === 'tab'
    ? { onKeyDown }
    : {};
