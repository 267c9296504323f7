import { createSlice } from '@reduxjs/toolkit';
import { sessionEnded, userLoaded } from './sessionSlice';

// What `ownerId` typed and is not on the server yet. An outbox entry is `{ id,
// groupId, body, failure? }`; `drafts` holds each composer's text by group id.
const initialState = { outbox: [], drafts: {} };

const without = (outbox, id) => outbox.filter(entry => entry.id !== id);

/** Whether typed words outlive a session that ended for this reason. */
export const outlivesSession = reason => Boolean(reason) && reason !== 'erased';

const slice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    messageQueued(state, { payload: { id, groupId, body, ownerId } }) {
      state.ownerId = ownerId;
      state.outbox = [...without(state.outbox, id), { id, groupId, body }];
    },
    messageFailed(state, { payload: { id, failure } }) {
      const entry = state.outbox.find(one => one.id === id);
      if (entry) entry.failure = failure;
    },
    messageSettled(state, { payload: id }) {
      state.outbox = without(state.outbox, id);
    },
    draftKept(state, { payload: { groupId, text, ownerId } }) {
      state.ownerId = ownerId;
      if (text) state.drafts[groupId] = text;
      else delete state.drafts[groupId];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionEnded, (state, { payload: reason }) =>
        outlivesSession(reason) ? state : initialState,
      )
      .addCase(userLoaded, (state, { payload: user }) =>
        user.id === state.ownerId ? state : initialState,
      ),
});

export const { messageQueued, messageFailed, messageSettled, draftKept } =
  slice.actions;
export const selectOutbox = state => state.chat.outbox;
export const selectDrafts = state => state.chat.drafts;
export default slice.reducer;
