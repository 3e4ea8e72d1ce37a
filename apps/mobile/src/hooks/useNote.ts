import { useCallback } from 'react';
import { usePhoneDispatch, usePhoneState } from '../store';
import { noteWritten } from '../store/notes';

/** Like `useState`, but kept on the phone. Writing `undefined` forgets it. The key takes no slash. */
export function useNote<Value>(key: string) {
  const dispatch = usePhoneDispatch();
  const note = usePhoneState(state => state.notes[key] as Value | undefined);
  const write = useCallback(
    (value: Value | undefined) => void dispatch(noteWritten({ key, value })),
    [dispatch, key],
  );
  return [note, write] as const;
}
