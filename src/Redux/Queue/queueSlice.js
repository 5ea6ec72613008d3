import { createSlice, original } from '@reduxjs/toolkit';
import { sessionClosed, sessionOpened } from '../Session/sessionSlice';
import { pageReceived } from '../Sync/syncSlice';

const initialState = { changes: [], notices: [], unreadableCount: 0 };

const omitItems = (items, omittedItems = []) => {
  const omittedIds = new Set(omittedItems.map(item => item.id));
  return omittedIds.size === 0
    ? items
    : items.filter(item => !omittedIds.has(item.id));
};

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    /** Adds the changes and notices. A change replaces the one with its sequence, and a notice the one with its id. */
    queueItemsSaved: (state, { payload: { changes, notices = [] } }) => {
      const queue = original(state);
      const changesBySequence = new Map(
        [...queue.changes, ...changes].map(change => [change.sequence, change]),
      );
      state.changes = [...changesBySequence.values()];
      if (notices.length > 0) {
        state.notices = [...omitItems(queue.notices, notices), ...notices];
      }
    },
    queueItemsRemoved: (state, { payload }) => {
      const queue = original(state);
      state.changes = omitItems(queue.changes, payload.changes);
      state.notices = omitItems(queue.notices, payload.notices);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionOpened, (state, { payload }) => payload.queue)
      .addCase(pageReceived, (state, { payload }) => {
        state.changes = omitItems(
          original(state).changes,
          payload.retiredChanges,
        );
      })
      .addCase(sessionClosed, () => initialState),
});

export const { queueItemsSaved, queueItemsRemoved } = queueSlice.actions;
