import { createSlice } from '@reduxjs/toolkit';
import { sessionClosed, sessionOpened } from '../Session/sessionSlice';

const SESSION_STATE = {
  isCacheLoaded: false,
  // {cursor, lastSyncedAt, services} as stored with the cache. A null cursor means that a full sync is due.
  metadata: null,
  // {receivedCount, totalCount} during a full sync.
  progress: null,
  isServerFailing: false,
  isStorageFailing: false,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState: { isOnline: true, ...SESSION_STATE },
  reducers: {
    syncStatusChanged: (state, { payload }) => {
      Object.assign(state, payload);
    },
    cacheLoaded: (state, { payload }) => {
      state.isCacheLoaded = true;
      state.metadata = payload.metadata;
    },
    /** One action updates the records and retires the changes they contain, so no screen sees one without the other. */
    pageReceived: (state, { payload }) => {
      state.metadata = payload.metadata;
      state.progress = payload.progress;
      state.isServerFailing = false;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionOpened, ({ isOnline }, { payload }) => ({
        ...SESSION_STATE,
        isOnline,
        metadata: payload.metadata ?? null,
      }))
      .addCase(sessionClosed, ({ isOnline }) => ({
        ...SESSION_STATE,
        isOnline,
      })),
});

export const { syncStatusChanged, cacheLoaded, pageReceived } =
  syncSlice.actions;
