import { createSlice, original } from '@reduxjs/toolkit';
import {
  EMPTY_COLLECTIONS,
  mapCollections,
  updateCollections,
} from '../../Core/collections';
import { sessionClosed, sessionOpened } from '../Session/sessionSlice';
import { cacheLoaded, pageReceived } from '../Sync/syncSlice';

// `confirmed` is the cache. `history` holds older records that were fetched on demand, until the app restarts.
const initialState = {
  confirmed: EMPTY_COLLECTIONS,
  history: EMPTY_COLLECTIONS,
};

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    historyReceived: (state, { payload: { collection, records } }) => {
      state.history = updateCollections(original(state).history, {
        records: { [collection]: records },
      });
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionOpened, (state, { payload }) => ({
        ...initialState,
        confirmed: payload.collections ?? EMPTY_COLLECTIONS,
      }))
      .addCase(cacheLoaded, (state, { payload }) => {
        state.confirmed = payload.collections;
      })
      .addCase(pageReceived, (state, { payload }) => {
        const { confirmed, history } = original(state);
        state.confirmed = updateCollections(confirmed, payload);
        state.history = payload.endsFullSync
          ? EMPTY_COLLECTIONS
          : updateCollections(history, {
              removedIds: mapCollections(collection => [
                ...payload.removedIds[collection],
                ...payload.records[collection].map(record => record.id),
              ]),
            });
      })
      .addCase(sessionClosed, () => initialState),
});

export const { historyReceived } = recordsSlice.actions;
