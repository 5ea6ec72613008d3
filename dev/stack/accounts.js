import { randomBytes } from 'node:crypto';
import { openApiSession } from './apiSession';
import { withSystemRole } from './database';
import { runServerCommand } from './goServer';

export const TEST_PASSWORD = 'tallyvan-demo';

const toFlags = options =>
  Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);

const generateEmail = () => `${randomBytes(6).toString('hex')}@test.example`;

/**
 * Creates an organisation and its owner with the server's own commands.
 * Returns `{id, timezone, owner, addMember}`; a member is `{id, name, email, password, api}`.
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
  const id = await runServerCommand(stack.environment, [
    'create-organisation',
    ...toFlags({ name, currency, timezone }),
  ]);

  const addMember = async member => {
    const { email = generateEmail(), role = 'technician' } = member;
    const flags = toFlags({ organisation: id, name: member.name, email, role });
    const login = { email, password: TEST_PASSWORD };
    return {
      id: await runServerCommand(
        stack.environment,
        ['create-member', ...flags],
        `${TEST_PASSWORD}\n`,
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

/** Creates a login with `member`'s password and no organisation, which no server command can do. */
export const createUnaffiliatedLogin = async (
  stack,
  member,
  email = generateEmail(),
) => {
  await withSystemRole(stack.environment.DATABASE_URL, client =>
    client.query(
      `INSERT INTO users (id, email, password_hash)
        SELECT gen_random_uuid(), $1, password_hash FROM users WHERE email = $2`,
      [email, member.email],
    ),
  );
  return { email, password: member.password };
};
