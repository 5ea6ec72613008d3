import { useSelector } from 'react-redux';
import { Button, Card } from '../../../Control';
import { describeNotice } from '../../../Core/changeDescription';
import { selectDescriptionContext } from '../../../Redux/Queue/queueSelectors';
import { dismissNotice } from '../../../Redux/Queue/reviewThunks';
import { useReviewAction } from '../useReviewAction';
import ChangeSummary from './ChangeSummary';

const NoticeCard = ({ notice }) => {
  const runAction = useReviewAction();
  const context = useSelector(selectDescriptionContext);

  return (
    <Card>
      <ChangeSummary description={describeNotice(notice, context)} />
      <Button
        size="small"
        variant="secondary"
        label="Dismiss"
        onPress={() => runAction(dismissNotice(notice))}
      />
    </Card>
  );
};

export default NoticeCard;
