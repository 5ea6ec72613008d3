import { useSelector } from 'react-redux';

import { RecordRemovedScreen } from '../../Control';
import { selectEstimateById } from '../../Redux/Records/recordSelectors';
import SignatureForm from './Page/SignatureForm';

const EstimateSignatureScreen = ({ route }) => {
  const estimate = useSelector(state =>
    selectEstimateById(state, route.params.estimateId),
  );

  return estimate ? (
    <SignatureForm estimate={estimate} />
  ) : (
    <RecordRemovedScreen title="Approve estimate" recordName="estimate" />
  );
};

export default EstimateSignatureScreen;
