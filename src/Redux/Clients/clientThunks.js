import {
  buildDelete,
  buildInsert,
  buildListChanges,
  buildUpdate,
  isSameValue,
} from '../../Core/changes';
import { buildClientFields, buildClientValues } from '../../Core/clientForm';
import { LOCATION_FIELDS } from '../../Core/coordinates';
import { queueChanges } from '../Queue/queueThunks';
import { selectClientById } from '../Records/recordSelectors';

/** Queues a client built from form values, and resolves with its record. */
export const createClient = values => async (dispatch, getState) => {
  const change = buildInsert('clients', buildClientFields(values));
  await dispatch(queueChanges([change]));
  return selectClientById(getState(), change.payload.id);
};

/**
 * Queues the difference between form values and client, the record as the form
 * loaded it. Fields that the user did not edit are not sent, even where the
 * form would store them differently (a tag with a comma, rounded coordinates).
 */
export const saveClient = (client, values) => {
  const initialFields = buildClientFields(buildClientValues(client));
  const { additionalAddresses, ...fields } = buildClientFields(values);
  const isEdited = field => !isSameValue(fields[field], initialFields[field]);
  const isLocationEdited = LOCATION_FIELDS.some(isEdited);
  const editedFields = Object.entries(fields).filter(
    ([field]) =>
      isEdited(field) || (isLocationEdited && LOCATION_FIELDS.includes(field)),
  );
  const addresses = additionalAddresses.map(address =>
    initialFields.additionalAddresses.some(initialAddress =>
      isSameValue(initialAddress, address),
    )
      ? client.additionalAddresses.find(({ id }) => id === address.id)
      : address,
  );

  return queueChanges([
    buildUpdate('clients', client, Object.fromEntries(editedFields)),
    ...buildListChanges(
      'client_addresses',
      client.additionalAddresses,
      addresses,
      {
        clientId: client.id,
      },
    ),
  ]);
};

export const updateClient = (client, fields) =>
  queueChanges([buildUpdate('clients', client, fields)]);

export const deleteClient = client =>
  queueChanges([buildDelete('clients', client)]);
