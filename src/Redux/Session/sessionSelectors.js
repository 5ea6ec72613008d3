import { selectPreference } from '../Preferences/preferences';
import {
  selectCurrentMember,
  selectOrganisation,
} from '../Records/recordSelectors';

const EXPIRED_MESSAGE =
  'Your session has expired. Sign in again. Changes not synced yet are kept on this phone.';
const END_MESSAGES = {
  inactive: 'Your account is no longer active. Ask your administrator.',
  session_revoked:
    'This phone was signed out by the office. Changes not synced yet are kept until you sign in again.',
  storage:
    "Couldn't read this phone's saved data. Close the app and open it again.",
};

export const UNSENT_REPORT_KEY = 'unsentReport';

/** Returns the descriptions of the changes that an inactive member could not send, until they dismiss them. */
export const selectUnsentReport = state =>
  selectPreference(state, UNSENT_REPORT_KEY);

/** @returns {'starting'|'signedOut'|'inactive'|'firstSync'|'ready'} */
export const selectSessionStatus = state => {
  if (!state.session.isRestored) {
    return 'starting';
  }
  if (!state.session.account) {
    return selectUnsentReport(state) ? 'inactive' : 'signedOut';
  }
  return selectOrganisation(state) && selectCurrentMember(state)
    ? 'ready'
    : 'firstSync';
};

/** Returns why the member was signed out, or null when they chose to. */
export const selectSignOutMessage = ({ session: { endReason } }) =>
  endReason && (END_MESSAGES[endReason] ?? EXPIRED_MESSAGE);
