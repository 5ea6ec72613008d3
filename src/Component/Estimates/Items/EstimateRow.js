import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';

import { getEstimateDisplayStatus } from '../../../Core/estimateRules';
import { useToday } from '../../../Hooks/useToday';
import { selectEstimateById } from '../../../Redux/Records/recordSelectors';
import { ROUTES } from '../../../routeNames';
import DocumentRow from '../../Documents/Items/DocumentRow';
import { ESTIMATE_STATUS_CHIPS } from '../../Documents/statusChips';

const EstimateRow = ({ estimateId, showsClient = true }) => {
  const navigation = useNavigation();
  const today = useToday();
  const estimate = useSelector(state => selectEstimateById(state, estimateId));
  if (!estimate) {
    return null;
  }

  return (
    <DocumentRow
      document={estimate}
      details={[estimate.title || 'Estimate']}
      statusChip={
        ESTIMATE_STATUS_CHIPS[getEstimateDisplayStatus(estimate, today)]
      }
      showsClient={showsClient}
      onPress={() =>
        navigation.navigate(ROUTES.ESTIMATE_DETAIL, { estimateId })
      }
    />
  );
};

export default memo(EstimateRow);
