import { useSelector } from 'react-redux';
import { Card, Notice } from '../../../Control';
import { describeChange } from '../../../Core/changeDescription';
import {
  selectBlockers,
  selectDescriptionContext,
} from '../../../Redux/Queue/queueSelectors';
import ChangeSummary from './ChangeSummary';

const WaitingChangeCard = ({ change }) => {
  const context = useSelector(selectDescriptionContext);
  const blocker = useSelector(state => selectBlockers(state).get(change.id));

  return (
    <Card>
      <ChangeSummary description={describeChange(change, context)} />
      {blocker && (
        <Notice
          tone="neutral"
          message={`Waiting for the ${describeChange(blocker, context).title.toLowerCase()} that needs review.`}
        />
      )}
    </Card>
  );
};

export default WaitingChangeCard;
