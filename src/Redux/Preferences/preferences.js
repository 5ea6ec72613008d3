import { createSlice } from '@reduxjs/toolkit';
import { parseServerUrl } from '../../Core/serverUrl';

/** Holds the values that belong to the phone and not to a member. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { appearance: 'system', serverUrl: null },
  reducers: {
    preferencesChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;

export const selectPreference = (state, key) => state.preferences[key] ?? null;

/** @returns {'system'|'light'|'dark'} */
export const selectAppearance = state => selectPreference(state, 'appearance');

/** The session's address takes precedence: on iOS its tokens outlive a reinstall, and the preference does not. */
export const selectServerUrl = state =>
  state.session.account?.serverUrl ?? selectPreference(state, 'serverUrl');

export const loadPreferences =
  () =>
  async (dispatch, getState, { storage }) => {
    dispatch(preferencesChanged(await storage.preferences.load()));
  };

/** Applies the value at once, and resolves with whether it was also stored. */
export const savePreference =
  (key, value) =>
  (dispatch, getState, { storage }) => {
    dispatch(preferencesChanged({ [key]: value }));
    return storage.preferences.save(key, value);
  };

/** Rejects with a message for the user when `text` is not an acceptable server address. */
export const saveServerUrl =
  text =>
  async (dispatch, getState, { platform }) => {
    await dispatch(savePreference('serverUrl', parseServerUrl(text, platform)));
  };
