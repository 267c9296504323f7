import { createSlice } from '@reduxjs/toolkit';

/** What this phone remembers, whoever is signed in. */
const slice = createSlice({
  name: 'preferences',
  initialState: {},
  reducers: {
    preferencesChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { preferencesChanged } = slice.actions;
export const selectPreferences = state => state.preferences;
export default slice.reducer;
