import type { NewReport } from '@cotiza/domain';
import { Platform } from 'react-native';

export type PhotoSource = 'camera' | 'gallery';

/** A browser's own file picker offers the camera. */
export const PHOTO_SOURCES: readonly PhotoSource[] =
  Platform.OS === 'web' ? ['gallery'] : ['camera', 'gallery'];

/** A photo that is on the phone and not yet part of anything sent. Its id is its idempotency key. */
export interface HeldPhoto {
  id: string;
  uri: string;
}

export interface PhotoTray {
  photos: readonly HeldPhoto[];
  most: number;
  add: (source: PhotoSource) => void;
  remove: (id: string) => void;
  isAdding: boolean;
  /** iOS opens a refused camera all the same, and the picker reports only that it was closed. */
  mayLackCamera: boolean;
  error: unknown;
}

/** A text with photos, kept on the phone until the server has it. */
export interface JobForm {
  text: string;
  setText: (text: string) => void;
  textError: string | undefined;
  tray: PhotoTray;
  isStarted: boolean;
  /** The phone could not store it, as when its storage is full. */
  isUnsaved: boolean;
  submit: () => void;
  isSending: boolean;
  error: unknown;
}

export interface ReportForm extends JobForm {
  reason: NewReport['reason'] | undefined;
  setReason: (reason: NewReport['reason']) => void;
  reasonError: string | undefined;
}

/** A photo that has to be fetched before it shows. */
export interface RemotePhoto {
  uri: string | undefined;
  /** Set once fetching it has failed. */
  retry?: () => void;
}
