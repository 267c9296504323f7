import { createSlice } from '@reduxjs/toolkit';

/**
 * While nobody is signed in, `ended` is `{ reason, userId?, email? }` if the
 * server ended the last session, and `sentCode` the code that is being awaited.
 */
const slice = createSlice({
  name: 'session',
  initialState: { user: null },
  reducers: {
    userLoaded: (state, { payload: user }) => ({ user }),
    // A late answer must not sign anyone back in.
    userChanged: (state, { payload: user }) =>
      user.id === state.user?.id ? { user } : state,
    sessionEnded: ({ user }, { payload: reason }) => ({
      user: null,
      ...(reason && {
        ended: { reason, userId: user?.id, email: user?.email },
      }),
    }),
    erasureFinished(state) {
      if (state.ended) state.ended = { reason: 'erased' };
    },
    codeAwaited(state, { payload: sentCode }) {
      state.sentCode = sentCode;
    },
  },
});

export const {
  userLoaded,
  userChanged,
  sessionEnded,
  erasureFinished,
  codeAwaited,
} = slice.actions;
export const selectUser = state => state.session.user;
export const selectEnded = state => state.session.ended;
export const selectSentCode = state => state.session.sentCode;
export default slice.reducer;
