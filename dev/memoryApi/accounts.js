import { randomUUID } from 'node:crypto';
import {
  EMPTY_COLLECTIONS,
  updateCollections,
} from '../../src/Core/collections';
import { buildMember, buildOrganisation } from '../../test/factories';
import { Refusal } from './errors';

const buildUnauthorized = () =>
  new Refusal(401, 'unauthorized', 'Your session has expired. Sign in again.');

/** Holds the organisations, logins and sessions. onCommit(previous, next) receives an organisation's snapshots. */
export const createAccounts = onCommit => {
  const tenants = new Map();
  const logins = new Map();
  const sessions = new Map();

  const createOrganisation = fields => {
    const organisation = buildOrganisation({ id: randomUUID(), ...fields });
    const snapshots = [
      updateCollections(EMPTY_COLLECTIONS, {
        records: { organisations: [organisation] },
      }),
    ];
    tenants.set(organisation.id, {
      epoch: randomUUID(),
      snapshots,
      appliedResults: new Map(),
      editTimes: new Map(),
      commit: collections => {
        snapshots.push(collections);
        onCommit(snapshots.at(-2), collections);
      },
    });
    return organisation.id;
  };

  const createMember = ({ organisation: orgId, ...fields }, password) => {
    const member = buildMember({
      orgId,
      updatedAt: new Date().toISOString(),
      ...fields,
    });
    const tenant = tenants.get(orgId);
    tenant.commit(
      updateCollections(tenant.snapshots.at(-1), {
        records: { members: [member] },
      }),
    );
    logins.set(member.email, { password, orgId, memberId: member.id });
    return member.id;
  };

  const getCaller = ({ orgId, memberId }) => {
    const tenant = tenants.get(orgId);
    if (!tenant) {
      throw new Refusal(
        403,
        'no_organisation',
        'No business account found — ask your administrator to invite you.',
      );
    }
    const member = tenant.snapshots.at(-1).members.get(memberId);
    if (!member.active) {
      throw new Refusal(403, 'inactive', 'Your account has been deactivated.');
    }
    return { tenant, member };
  };

  // One value serves as both tokens, and it expires only at logout.
  const issueTokens = ({ orgId, memberId }) => {
    getCaller({ orgId, memberId });
    const token = randomUUID();
    sessions.set(token, { orgId, memberId });
    return { accessToken: token, refreshToken: token, orgId, memberId };
  };

  const getSession = token => {
    if (!sessions.has(token)) {
      throw buildUnauthorized();
    }
    return sessions.get(token);
  };

  return {
    administration: {
      createOrganisation,
      createMember,
      createLogin: (email, { password }) => logins.set(email, { password }),
    },
    signIn: ({ email, password }) => {
      const login = logins.get(email.trim().toLowerCase());
      if (login?.password !== password) {
        throw new Refusal(
          401,
          'invalid_credentials',
          'That email or password is incorrect.',
        );
      }
      return issueTokens(login);
    },
    refreshTokens: ({ refreshToken }) => issueTokens(getSession(refreshToken)),
    signOut: ({ refreshToken }) => {
      sessions.delete(refreshToken);
    },
    authenticate: accessToken => getCaller(getSession(accessToken)),
  };
};
