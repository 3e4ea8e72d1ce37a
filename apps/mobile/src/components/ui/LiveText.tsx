import type { ComponentProps } from 'react';
import { useLiveOnIos } from './announcements';
import { AppText } from './AppText';

type Props = ComponentProps<typeof AppText> & { children: string };

/** A figure that a screen reader says whenever it changes. */
export function LiveText(props: Props) {
  useLiveOnIos(props.accessibilityLabel ?? props.children);
  return <AppText {...props} aria-live="polite" />;
}
