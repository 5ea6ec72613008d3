import { useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { Notice } from '../../../Control';
import { findDuplicateClient } from '../../../Core/clientSearch';
import { useAnnouncement } from '../../../Hooks';
import { selectClients } from '../../../Redux/Records/recordSelectors';

const FIELD_NAMES = { phone: 'phone number', email: 'email' };

/** Warns, without blocking, when another client has the phone or email being typed. */
const DuplicateNotice = ({ control, clientId, actionVerb, onAction }) => {
  const clients = useSelector(selectClients);
  const phone = useDeferredValue(useWatch({ control, name: 'phone' }));
  const email = useDeferredValue(useWatch({ control, name: 'email' }));
  const duplicate = useMemo(
    () => findDuplicateClient(clients.values(), { id: clientId, phone, email }),
    [clients, clientId, phone, email],
  );
  const message =
    duplicate &&
    `${duplicate.client.name} already has this ${FIELD_NAMES[duplicate.field]}.`;

  useAnnouncement(message);

  return (
    duplicate && (
      <Notice
        tone="warning"
        message={message}
        actionLabel={`${actionVerb} ${duplicate.client.name}`}
        onAction={() => onAction(duplicate.client)}
      />
    )
  );
};

export default DuplicateNotice;
