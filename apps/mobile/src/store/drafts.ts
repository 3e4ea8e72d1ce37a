import type { PostedRequest } from '@cotiza/domain';
import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Draft } from '../utils/drafts/draft';

export const draftOpened = createAction<{
  draft: Draft;
  request: PostedRequest;
}>('drafts/opened');
/** `requestId` is given when no other draft needs that request. */
export const draftDropped = createAction<{ id: string; requestId?: string }>(
  'drafts/dropped',
);
export const allDraftsDropped = createAction('drafts/allDropped');

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: (): Record<string, Draft> => ({}),
  reducers: {
    /**
     * `rows` are merged in; any other field is replaced. Changed contents need a new send key, but an
     * extra keeps its own: a job takes several, so only the key stops an unconfirmed one going twice.
     */
    draftEdited(
      drafts,
      {
        payload: { id, changes, at },
      }: PayloadAction<{ id: string; changes: Partial<Draft>; at: number }>,
    ) {
      const draft = drafts[id];
      if (!draft) return;
      const { rows, ...fields } = changes;
      Object.assign(draft, fields, { savedAt: at });
      if (!draft.extraFor) draft.sendKey = null;
      Object.assign(draft.rows, rows);
    },
    sendTracked(
      drafts,
      {
        payload: { id, ...tracking },
      }: PayloadAction<
        Pick<Draft, 'id'> &
          Partial<Pick<Draft, 'sendKey' | 'replaces' | 'savedAt'>>
      >,
    ) {
      const draft = drafts[id];
      if (draft) Object.assign(draft, tracking);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(
        draftOpened,
        (drafts, { payload }) =>
          void (drafts[payload.draft.id] = payload.draft),
      )
      .addCase(
        draftDropped,
        (drafts, { payload }) => void delete drafts[payload.id],
      )
      .addCase(allDraftsDropped, () => ({})),
});

/** The request behind each draft, so that it opens offline. Apart, so that a keystroke does not rewrite it. */
export const draftRequestsSlice = createSlice({
  name: 'draftRequests',
  initialState: (): Record<string, PostedRequest> => ({}),
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(
        draftOpened,
        (requests, { payload }) =>
          void (requests[payload.request.id] = payload.request),
      )
      .addCase(
        draftDropped,
        (requests, { payload }) =>
          void delete requests[payload.requestId ?? ''],
      )
      .addCase(allDraftsDropped, () => ({})),
});

export const { draftEdited, sendTracked } = draftsSlice.actions;
