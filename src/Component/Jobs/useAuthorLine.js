import { useSelector } from 'react-redux';

import { formatRecentTime } from '../../Core/dateFormat';
import { joinDetails } from '../../Core/text';
import { useTimeZone, useToday } from '../../Hooks/useToday';
import { selectMemberById } from '../../Redux/Records/recordSelectors';

/** "Sam Okafor · 9:40 AM", under a note or a photo. */
export const useAuthorLine = (memberId, createdAt) =>
  joinDetails(
    useSelector(state => selectMemberById(state, memberId)?.name),
    formatRecentTime(createdAt, useTimeZone(), useToday()),
  );
