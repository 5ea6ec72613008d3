import { useSelector } from 'react-redux';

import { Button } from '../../../Control';
import {
  selectCurrentMember,
  selectOrganisation,
} from '../../../Redux/Records/recordSelectors';
import { sendText } from '../../../Utils/links';

/** Opens a prefilled text. It has no greeting by name, because a client can be a business. */
const OnMyWayButton = ({ phone }) => {
  const [firstName] = useSelector(selectCurrentMember).name.split(' ');
  const businessName = useSelector(selectOrganisation).name;
  const message = `Hi, this is ${firstName} from ${businessName}. I'm on my way and will see you soon.`;
  return (
    <Button
      label="On my way"
      icon="truck-fast-outline"
      variant="secondary"
      size="small"
      onPress={() => sendText(phone, message)}
    />
  );
};

export default OnMyWayButton;
