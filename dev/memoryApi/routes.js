import { buildInsert } from '../../src/Core/changes';
import { applyChangeBatch } from './changeBatch';
import { buildNotFound } from './errors';
import { assertMatchesSchema } from './schemas';
import { readSyncPage } from './syncFeed';
import { getVisibleCollections } from './visibility';
import { locateRow, validatePayload, writeChange } from './writeChange';

const getVisible = ({ tenant, member }) =>
  getVisibleCollections(tenant.snapshots.at(-1), member);

/** Applies a REST write as one change and returns the row that it leaves. */
const writeRow = (request, change) => {
  validatePayload(change);
  const collections = writeChange(
    request.tenant.snapshots.at(-1),
    request.member,
    change,
  );
  request.tenant.commit(collections);
  return locateRow(collections, change).row;
};

const createRow = (table, parentField) => request =>
  writeRow(
    request,
    buildInsert(table, {
      ...request.body,
      ...(parentField && { [parentField]: request.id }),
    }),
  );

const updateRow = table => request => {
  const updatedAt = new Date().toISOString();
  const payload = {
    id: request.id ?? request.member.orgId,
    updatedAt,
    changedFields: request.body,
  };
  return writeRow(request, {
    table,
    op: 'update',
    payload,
    createdAt: updatedAt,
  });
};

const deleteRow = table => request =>
  writeRow(request, { table, op: 'delete', payload: { id: request.id } });

const getRecord = collection => request => {
  const record = getVisible(request)[collection].get(request.id);
  if (!record) {
    throw buildNotFound();
  }
  return record;
};

const listRecords = collection => request => {
  const clientId = request.query.get('clientId');
  const items = getVisible(request)
    [collection].values()
    .filter(record => !clientId || record.clientId === clientId);
  return {
    items: items.sort((a, b) => b.createdAt.localeCompare(a.createdAt)),
    nextCursor: null,
  };
};

const buildResourceRoutes = table => ({
  [`GET /${table}`]: [200, listRecords(table)],
  [`POST /${table}`]: [201, createRow(table)],
  [`GET /${table}/{id}`]: [200, getRecord(table)],
  [`PATCH /${table}/{id}`]: [200, updateRow(table)],
});

/** Each route is [success status, handler]. */
export const PUBLIC_ROUTES = {
  'GET /healthz': [200, () => ({ status: 'ok' })],
  'POST /auth/login': [
    200,
    ({ accounts, body }) => {
      assertMatchesSchema('Credentials', body);
      return accounts.signIn(body);
    },
  ],
  'POST /auth/refresh': [
    200,
    ({ accounts, body }) => accounts.refreshTokens(body),
  ],
  'POST /auth/logout': [204, ({ accounts, body }) => accounts.signOut(body)],
};

export const MEMBER_ROUTES = {
  'GET /sync': [
    200,
    ({ tenant, member, query }) =>
      readSyncPage(tenant, member, query.get('since')),
  ],
  'POST /changes': [
    200,
    ({ tenant, member, body }) => applyChangeBatch(tenant, member, body),
  ],
  'PATCH /organisation': [200, updateRow('organisations')],
  'PATCH /members/{id}': [200, updateRow('members')],
  ...buildResourceRoutes('clients'),
  ...buildResourceRoutes('jobs'),
  ...buildResourceRoutes('invoices'),
  'DELETE /clients/{id}': [204, deleteRow('clients')],
  'POST /jobs/{id}/notes': [201, createRow('notes', 'jobId')],
  'POST /invoices/{id}/payments': [201, createRow('payments', 'invoiceId')],
};
