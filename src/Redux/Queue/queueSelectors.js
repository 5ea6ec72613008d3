import { selectUnsentChanges } from '../Sync/syncSelectors';

export const selectUnsentDescriptions = state =>
  selectUnsentChanges(state).map(({ id, label }) => ({ id, label }));
