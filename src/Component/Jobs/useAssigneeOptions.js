import { useSelector } from 'react-redux';

import { selectSortedMembers } from '../../Redux/Jobs/jobSelectors';

const isActive = member => member.active;

/** Picker options for the members that satisfy isListed, then "Unassigned" with the value null. */
export const useAssigneeOptions = (isListed = isActive) => [
  ...useSelector(selectSortedMembers)
    .filter(isListed)
    .map(({ id, name, active }) => ({
      value: id,
      label: active ? name : `${name} (inactive)`,
    })),
  { value: null, label: 'Unassigned' },
];
