import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { SERVER_URL } from '../../../test/createTestStore';
import { ORGANISATION_ID } from '../../../test/factories';
import { buildResponse } from '../../../test/fakes/fetch';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import { selectServerUrl } from '../../Redux/Preferences/preferences';
import { selectSessionStatus } from '../../Redux/Session/sessionSelectors';
import { ROUTES } from '../../routeNames';

const TOKENS = {
  accessToken: 'access',
  refreshToken: 'refresh',
  memberId: 'member',
  orgId: ORGANISATION_ID,
};

const renderSignIn = options =>
  renderScreen(ROUTES.SIGN_IN, { isSignedIn: false, ...options });

const submitCredentials = async () => {
  fireEvent.changeText(screen.getByLabelText('Email'), 'sam@northside.example');
  fireEvent.changeText(
    screen.getByLabelText('Password'),
    'correct horse battery',
  );
  await pressButton('Sign in');
};

const submitServerAddress = async address => {
  await pressButton('Change server');
  fireEvent.changeText(await screen.findByLabelText('Server address'), address);
  await pressButton('Save');
};

const openHostedPage = async () => {
  await pressButton('Use the sign-in page');
  return screen.findByTestId('WebView');
};

test('valid credentials start the first sync', async () => {
  const { store } = await renderSignIn({
    routes: { 'POST /auth/login': TOKENS },
  });

  await submitCredentials();

  expect(selectSessionStatus(store.getState())).toBe('firstSync');
});

test('an empty form names each missing field', async () => {
  await renderSignIn();

  await pressButton('Sign in');

  expect(await screen.findByText('Enter your email.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
});

test('a login without an organisation is told to ask for an invitation', async () => {
  await renderSignIn({
    routes: {
      'POST /auth/login': buildResponse(403, { code: 'no_organisation' }),
    },
  });

  await submitCredentials();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'No business account found — ask your administrator to invite you.',
  );
});

test('an unreachable server keeps what was typed', async () => {
  await renderSignIn();

  await submitCredentials();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Can't reach the server/,
  );
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(
    'correct horse battery',
  );
});

test('a server address without a scheme is saved as HTTPS', async () => {
  const { store } = await renderSignIn();

  await submitServerAddress('office.northside.example');

  expect(selectServerUrl(store.getState())).toBe(
    'https://office.northside.example',
  );
});

test('a release build refuses an HTTP server', async () => {
  const { store } = await renderSignIn({
    platform: { allowsInsecureServer: false },
  });

  await submitServerAddress('http://office.northside.example');

  expect(await screen.findByRole('alert')).toHaveTextContent(/https/i);
  expect(selectServerUrl(store.getState())).toBe(SERVER_URL);
});

test("Forgot password opens the server's page", async () => {
  await renderSignIn();

  await pressButton('Forgot password?');

  expect(Linking.openURL).toHaveBeenCalledWith(`${SERVER_URL}/forgot-password`);
});

test('tokens from the hosted page start the first sync', async () => {
  const { store } = await renderSignIn();

  fireEvent(await openHostedPage(), 'message', {
    nativeEvent: {
      url: `${SERVER_URL}/app/sign-in`,
      data: JSON.stringify(TOKENS),
    },
  });

  await waitFor(() =>
    expect(selectSessionStatus(store.getState())).toBe('firstSync'),
  );
});

test('the hosted page cannot navigate to another origin', async () => {
  await renderSignIn();

  const isAllowed = fireEvent(
    await openHostedPage(),
    'shouldStartLoadWithRequest',
    { url: `${SERVER_URL}.other.test/` },
  );

  expect(isAllowed).toBe(false);
});

test('a hosted page that fails to load offers Retry', async () => {
  await renderSignIn();

  fireEvent(await openHostedPage(), 'error');

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
