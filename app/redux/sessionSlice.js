import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'session',
  initialState: { user: null },
  reducers: {
    userLoaded: (state, { payload: user }) => ({ user }),
    // A late answer must not sign anyone back in.
    userChanged: (state, { payload: user }) =>
      user.id === state.user?.id ? { user } : state,
    sessionEnded: () => ({ user: null }),
  },
});

export const { userLoaded, userChanged, sessionEnded } = slice.actions;
export const selectUser = state => state.session.user;
export default slice.reducer;
