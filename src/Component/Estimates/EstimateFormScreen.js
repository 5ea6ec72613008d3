import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';

import { RecordRemovedScreen } from '../../Control';
import { DEFAULT_VALIDITY_DAY_COUNT } from '../../Core/estimateRules';
import { buildDraftFields } from '../../Redux/Invoices/invoiceSelectors';
import {
  selectEstimateById,
  selectJobById,
} from '../../Redux/Records/recordSelectors';
import { ROUTES } from '../../routeNames';
import DocumentForm from '../Documents/DocumentForm';

const DATE_FIELD = {
  name: 'expiryDate',
  label: 'Valid until',
  placeholder: `${DEFAULT_VALIDITY_DAY_COUNT} days after it is sent`,
  resetLabel: `Use the usual ${DEFAULT_VALIDITY_DAY_COUNT} days`,
};

const EstimateFormScreen = ({ navigation, route }) => {
  const { estimateId, jobId, clientId } = route.params ?? {};
  const store = useStore();
  const [newFields] = useState(() => ({
    ...buildDraftFields(store.getState(), { jobId, clientId }),
    title: selectJobById(store.getState(), jobId)?.title ?? '',
  }));
  const estimate = useSelector(state =>
    estimateId ? selectEstimateById(state, estimateId) : newFields,
  );
  if (!estimate) {
    return <RecordRemovedScreen title="Edit estimate" recordName="estimate" />;
  }

  return (
    <DocumentForm
      documentType="estimate"
      title={estimateId ? 'Edit estimate' : 'New estimate'}
      initialDocument={estimate}
      // A sent estimate without an expiryDate would never expire.
      dateField={{ ...DATE_FIELD, isRequired: estimate.status === 'sent' }}
      lockMessage={
        estimate.status === 'approved' &&
        "The client has approved this estimate, so it can't be edited."
      }
      onCreated={id =>
        navigation.replace(ROUTES.ESTIMATE_DETAIL, { estimateId: id })
      }
    />
  );
};

export default EstimateFormScreen;
