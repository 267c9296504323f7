import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'session',
  initialState: { user: null },
  reducers: {
    userLoaded: (state, { payload: user }) => ({ user }),
    sessionEnded: () => ({ user: null }),
  },
});

export const { userLoaded, sessionEnded } = slice.actions;
export const selectUser = state => state.session.user;
export default slice.reducer;
