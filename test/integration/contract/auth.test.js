import { createUnaffiliatedLogin } from '../../../dev/stack/accounts';
import {
  API_IMPLEMENTATIONS,
  expectRefusal,
  registerContractFixture,
} from '../support/contractFixture';

describe.each(API_IMPLEMENTATIONS)('%s', (_, startApi) => {
  const fixture = registerContractFixture(startApi);
  const postLogin = ({ email, password }) =>
    fixture.owner.api.request('POST', '/auth/login', { email, password });

  test('refuses a wrong password', async () => {
    const { owner } = fixture;
    const response = await postLogin({
      email: owner.email,
      password: 'incorrect-password',
    });

    expectRefusal(response, 401, { code: 'invalid_credentials' });
  });

  test('refuses a login with no organisation', async () => {
    const { stack, owner } = fixture;
    const response = await postLogin(
      await createUnaffiliatedLogin(stack, owner),
    );

    expectRefusal(response, 403, { code: 'no_organisation' });
  });

  test('refuses a refresh token after logout', async () => {
    const { owner } = fixture;
    const { refreshToken } = (await postLogin(owner)).body;
    await owner.api.post('/auth/logout', { refreshToken });

    const response = await owner.api.request('POST', '/auth/refresh', {
      refreshToken,
    });

    expectRefusal(response, 401, { code: 'unauthorized' });
  });
});
