import { createSlice } from '@reduxjs/toolkit';
import { sessionClosed, sessionOpened } from '../Session/sessionSlice';

/** Holds small JSON values, such as form drafts, that survive a restart and are erased with the cache. */
export const memberValuesSlice = createSlice({
  name: 'memberValues',
  initialState: {},
  reducers: {
    memberValueChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
  extraReducers: builder =>
    builder
      .addCase(sessionOpened, (state, { payload }) => payload.memberValues)
      .addCase(sessionClosed, () => ({})),
});

const { memberValueChanged } = memberValuesSlice.actions;

export const selectMemberValue = (state, key) =>
  state.memberValues[key] ?? null;

/** Applies the value at once (null removes it), and resolves with whether it was also stored. */
export const saveMemberValue =
  (key, value = null) =>
  async (dispatch, getState, { storage }) => {
    const { account } = getState().session;
    if (!account) {
      return false;
    }
    // The store freezes what it holds, and a form library keeps mutating its values.
    dispatch(memberValueChanged({ [key]: JSON.parse(JSON.stringify(value)) }));
    return storage.getMemberStorage(account).values.save(key, value);
  };
