import { buildUpdate } from '../../Core/changes';
import { queueChanges } from '../Queue/queueThunks';
import { selectOrganisation } from '../Records/recordSelectors';

export const updateOrganisation = fields => (dispatch, getState) =>
  dispatch(
    queueChanges([
      buildUpdate('organisations', selectOrganisation(getState()), fields),
    ]),
  );
