import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  // `account` is {serverUrl, memberId, orgId} while signed in. Tokens never enter the store.
  initialState: { isRestored: false, account: null, endReason: null },
  reducers: {
    /** The payload also carries what storage held for the account: queue, memberValues, collections and metadata. */
    sessionOpened: (state, { payload }) => ({
      isRestored: true,
      account: payload.account,
      endReason: null,
    }),
    sessionClosed: (state, { payload: endReason = null }) => ({
      isRestored: true,
      account: null,
      endReason,
    }),
  },
});

export const { sessionOpened, sessionClosed } = sessionSlice.actions;
