import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { draftRequestsSlice, draftsSlice } from './drafts';
import { notesSlice } from './notes';
import { createSaver, readStoredState } from './persistence';
import { preferencesSlice } from './preferences';

const reducer = combineSlices(
  preferencesSlice,
  draftsSlice,
  draftRequestsSlice,
  notesSlice,
);

/** The store as the phone last saved it. It saves itself after every change. */
export async function openStore() {
  const preloadedState = await readStoredState(
    reducer(undefined, { type: 'start' }),
  );
  const store = configureStore({
    reducer,
    preloadedState,
    middleware: defaults =>
      defaults({ immutableCheck: false, serializableCheck: false }),
  });
  const save = createSaver(() => store.getState());
  const saveFailureListeners = new Set<() => void>();
  store.subscribe(
    () =>
      void save().catch(() =>
        saveFailureListeners.forEach(listener => listener()),
      ),
  );
  return { ...store, save, saveFailureListeners };
}

export type PhoneStore = Awaited<ReturnType<typeof openStore>>;
export type PhoneState = ReturnType<typeof reducer>;

export const usePhoneState = useSelector.withTypes<PhoneState>();
export const usePhoneDispatch = useDispatch.withTypes<PhoneStore['dispatch']>();
export const usePhoneStore = useStore.withTypes<PhoneStore>();
