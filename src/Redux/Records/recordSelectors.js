import { mapCollections, updateCollections } from '../../Core/collections';
import { createOverlay } from '../../Core/overlay/createOverlay';
import { listEffectiveChanges } from '../../Core/queueRules';
import { createLatestSelector } from './createLatestSelector';

const MANAGER_ROLES = ['owner', 'admin'];
const NO_ACCOUNT = {};
const NO_SERVICES = { mail: false, cardGateway: false, assistant: false };

const selectAccount = state => state.session.account;

const selectBaseCollections = createLatestSelector(
  [state => state.records],
  ({ confirmed, history }) =>
    updateCollections(confirmed, {
      records: mapCollections(collection =>
        history[collection]
          .values()
          .filter(record => !confirmed[collection].has(record.id)),
      ),
    }),
);

const applyQueue = createOverlay();

const selectCollections = createLatestSelector(
  [selectBaseCollections, state => state.queue.changes, selectAccount],
  (collections, changes, account) =>
    applyQueue(
      collections,
      listEffectiveChanges(changes),
      account ?? NO_ACCOUNT,
    ),
);

export const selectCollection = (state, collection) =>
  selectCollections(state)[collection];

export const {
  clients: selectClients,
  jobs: selectJobs,
  invoices: selectInvoices,
  estimates: selectEstimates,
  priceBookItems: selectPriceBookItems,
  unappliedPayments: selectUnappliedPayments,
  members: selectMembers,
} = mapCollections(collection => state => selectCollection(state, collection));

export const selectRecord = (state, collection, id) =>
  selectCollection(state, collection).get(id);

export const selectClientById = (state, id) => selectClients(state).get(id);

export const selectJobById = (state, id) => selectJobs(state).get(id);

export const selectInvoiceById = (state, id) => selectInvoices(state).get(id);

export const selectEstimateById = (state, id) => selectEstimates(state).get(id);

export const selectMemberById = (state, id) => selectMembers(state).get(id);

export const selectOrganisation = state =>
  selectRecord(state, 'organisations', selectAccount(state)?.orgId);

export const selectCurrentMember = state =>
  selectMemberById(state, selectAccount(state)?.memberId);

/** Returns true for an owner or an admin. */
export const selectIsManager = state =>
  MANAGER_ROLES.includes(selectCurrentMember(state)?.role);

/** Returns which optional services the server has configured. */
export const selectServices = state =>
  state.sync.metadata?.services ?? NO_SERVICES;
