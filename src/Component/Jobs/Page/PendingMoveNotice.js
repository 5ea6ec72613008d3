import { useSelector } from 'react-redux';

import { Notice } from '../../../Control';
import { selectHasPendingMove } from '../../../Redux/Jobs/seriesSelectors';

const PendingMoveNotice = ({ job }) =>
  useSelector(state => selectHasPendingMove(state, job)) && (
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      title="Time may change"
      message="You moved this repeat job. This visit shows its old time until that change is sent."
    />
  );

export default PendingMoveNotice;
