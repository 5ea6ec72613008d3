import { randomBytes } from 'node:crypto';
import { openApiSession } from './apiSession';
import { withSystemRole } from './database';
import { runServerCommand } from './goServer';

export const TEST_PASSWORD = 'tallyvan-demo';

const toFlags = options =>
  Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);

const generateEmail = () => `${randomBytes(6).toString('hex')}@test.example`;

/** The in-memory API has its own `administration`; the Go server's is its commands. */
const getAdministration = ({ administration, environment }) =>
  administration ?? {
    createOrganisation: options =>
      runServerCommand(environment, [
        'create-organisation',
        ...toFlags(options),
      ]),
    createMember: (options, password) =>
      runServerCommand(
        environment,
        ['create-member', ...toFlags(options)],
        `${password}\n`,
      ),
    // No command creates a login without a member.
    createLogin: (email, member) =>
      withSystemRole(environment.DATABASE_URL, client =>
        client.query(
          `INSERT INTO users (id, email, password_hash)
            SELECT gen_random_uuid(), $1, password_hash FROM users WHERE email = $2`,
          [email, member.email],
        ),
      ),
  };

/**
 * Creates an organisation and its owner. Returns `{id, timezone, owner, addMember}`;
 * a member is `{id, name, email, password, api}`.
 */
export const createBusiness = async (
  stack,
  {
    name = 'Northside Heating',
    currency = 'USD',
    timezone = 'America/Chicago',
    owner = { name: 'Alex Morgan' },
  } = {},
) => {
  const { createOrganisation, createMember } = getAdministration(stack);
  const id = await createOrganisation({ name, currency, timezone });

  const addMember = async member => {
    const { email = generateEmail(), role = 'technician' } = member;
    const login = { email, password: TEST_PASSWORD };
    return {
      id: await createMember(
        { organisation: id, name: member.name, email, role },
        TEST_PASSWORD,
      ),
      name: member.name,
      ...login,
      api: await openApiSession(stack.url, login),
    };
  };

  return {
    id,
    timezone,
    owner: await addMember({ ...owner, role: 'owner' }),
    addMember,
  };
};

/** Creates a login that has `member`'s password and belongs to no organisation. */
export const createUnaffiliatedLogin = async (
  stack,
  member,
  email = generateEmail(),
) => {
  await getAdministration(stack).createLogin(email, member);
  return { email, password: member.password };
};
