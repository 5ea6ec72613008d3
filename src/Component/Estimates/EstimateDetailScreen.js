import { useSelector } from 'react-redux';

import { selectEstimateById } from '../../Redux/Records/recordSelectors';
import MissingDocumentScreen from '../Documents/MissingDocumentScreen';
import EstimateDetail from './Page/EstimateDetail';

const EstimateDetailScreen = ({ route }) => {
  const { estimateId } = route.params;
  const estimate = useSelector(state => selectEstimateById(state, estimateId));

  return estimate ? (
    <EstimateDetail estimate={estimate} />
  ) : (
    <MissingDocumentScreen
      documentType="estimate"
      title="Estimate"
      id={estimateId}
    />
  );
};

export default EstimateDetailScreen;
