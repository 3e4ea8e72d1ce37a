import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Small things that must outlive a killed app, such as a half-written form. Read them with `useNote`. */
export const notesSlice = createSlice({
  name: 'notes',
  initialState: (): Record<string, unknown> => ({}),
  reducers: {
    noteWritten(
      state,
      { payload }: PayloadAction<{ key: string; value: unknown }>,
    ) {
      if (payload.value === undefined) delete state[payload.key];
      else state[payload.key] = payload.value;
    },
    notesCleared: () => ({}),
  },
});

export const { noteWritten, notesCleared } = notesSlice.actions;
