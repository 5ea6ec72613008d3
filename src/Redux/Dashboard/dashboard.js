import { fetchDashboard } from '../../API/dashboard';
import { formatDashboardText } from '../../Core/dashboardRules';
import {
  saveMemberValue,
  selectMemberValue,
} from '../MemberValues/memberValues';
import { selectOrganisation } from '../Records/recordSelectors';

const getStorageKey = range => `dashboard:${range}`;

/** Returns the last figures that the server gave for range, which survive a restart. */
export const selectDashboard = (state, range) =>
  selectMemberValue(state, getStorageKey(range));

export const refreshDashboard =
  range =>
  async (dispatch, getState, { api }) => {
    const storedAtStart = selectDashboard(getState(), range);
    const dashboard = await fetchDashboard(api, range);
    const stored = selectDashboard(getState(), range);
    const isSuperseded =
      stored !== storedAtStart &&
      Date.parse(stored?.generatedAt) > Date.parse(dashboard.generatedAt);
    if (!isSuperseded) {
      await dispatch(saveMemberValue(getStorageKey(range), dashboard));
    }
  };

export const shareDashboard =
  dashboard =>
  (_dispatch, getState, { platform }) => {
    const organisation = selectOrganisation(getState());
    return platform.fileSharer.shareText({
      message: formatDashboardText(dashboard, organisation),
      title: `${organisation.name} figures`,
    });
  };
