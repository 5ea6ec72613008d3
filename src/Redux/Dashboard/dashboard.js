import { fetchDashboard } from '../../API/dashboard';
import {
  saveMemberValue,
  selectMemberValue,
} from '../MemberValues/memberValues';

const getStorageKey = range => `dashboard:${range}`;

/** Returns the last figures that the server gave for range, which survive a restart. */
export const selectDashboard = (state, range) =>
  selectMemberValue(state, getStorageKey(range));

export const refreshDashboard =
  range =>
  async (dispatch, _getState, { api }) => {
    const dashboard = await fetchDashboard(api, range);
    await dispatch(saveMemberValue(getStorageKey(range), dashboard));
  };
