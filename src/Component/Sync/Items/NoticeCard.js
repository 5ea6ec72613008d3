import { useSelector } from 'react-redux';
import { Button, Card } from '../../../Control';
import { describeNotice } from '../../../Core/changeDescription';
import { selectDescriptionContext } from '../../../Redux/Queue/queueSelectors';
import { dismissNotice } from '../../../Redux/Queue/reviewThunks';
import { useAction } from '../../../Hooks/useAction';
import ChangeSummary from './ChangeSummary';

const NoticeCard = ({ notice }) => {
  const runAction = useAction();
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
