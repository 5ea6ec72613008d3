import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, BackHandler, Modal, Platform } from 'react-native';

import { buildInvoice } from '../../test/factories';
import { buildLocation } from '../../test/fakes/location';
import { pressButton, renderScreen } from '../../test/renderScreen';
import {
  AS_OWNER,
  AS_SAM,
  buildTime,
  buildVisit,
  dana,
  startClockInEachTest,
} from '../../test/workday';
import { ROUTES } from '../routeNames';

startClockInEachTest();

/** Spies on an addEventListener whose last argument is the listener, and returns the set of the current ones. */
const trackListeners = emitter => {
  const listeners = new Set();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
};
const appStateListeners = trackListeners(AppState);
const backListeners = trackListeners(BackHandler);

const returnToForeground = () =>
  act(async () =>
    [...appStateListeners].forEach(listener => listener('active')),
  );

const pressBack = () =>
  act(async () => [...backListeners].reverse().some(listener => listener()));

const returnNextMorning = () => {
  const morningMs = Date.parse(buildTime('07:00', '2027-03-10'));
  const getTime = Date.now;
  const offsetMs = morningMs - getTime();
  Date.now = () => getTime() + offsetMs;
  return returnToForeground();
};

describe('after a night in the background', () => {
  const jobs = [
    buildVisit('10:00', '11:00', { title: 'Boiler leak' }),
    buildVisit('10:00', '11:00', { title: 'Tune-up', day: '2027-03-10' }),
  ];

  test.each([ROUTES.TODAY, ROUTES.SCHEDULE])(
    "%s shows the new day's jobs",
    async route => {
      await renderScreen(route, { ...AS_SAM, jobs });
      await screen.findByRole('button', { name: /Boiler leak/ });

      await returnNextMorning();

      await screen.findByRole('button', { name: /Tune-up/ });
      expect(screen.queryByRole('button', { name: /Boiler leak/ })).toBeNull();
    },
  );

  test('an invoice that was due yesterday is overdue', async () => {
    const invoice = buildInvoice({ clientId: dana.id, dueDate: '2027-03-09' });
    await renderScreen(ROUTES.INVOICE_DETAIL, {
      ...AS_OWNER,
      invoices: [invoice],
      params: { invoiceId: invoice.id },
    });

    await returnNextMorning();

    expect(await screen.findByLabelText(/^Overdue, /)).toBeOnTheScreen();
  });
});

describe("location that is allowed later, in the phone's settings", () => {
  const allowLocation = location => {
    location.permission = 'granted';
    return returnToForeground();
  };

  test('brings the distances to Today', async () => {
    const location = buildLocation({ permission: 'denied' });
    await renderScreen(ROUTES.TODAY, {
      ...AS_SAM,
      jobs: [buildVisit('10:00', '11:00', { lat: 39.8, lng: -84.2 })],
      platform: { location },
    });

    await allowLocation(location);

    expect(await screen.findByText(/^[\d.]+ mi$/)).toBeOnTheScreen();
  });

  test('unblocks Collect Payment', async () => {
    const location = buildLocation({ permission: 'denied' });
    const invoice = buildInvoice({ clientId: dana.id });
    await renderScreen(ROUTES.COLLECT_PAYMENT, {
      ...AS_SAM,
      invoices: [invoice],
      params: { invoiceId: invoice.id },
      platform: { location },
    });
    await screen.findByText('Card payments need your location');

    await allowLocation(location);

    expect(await screen.findByLabelText('Amount to charge')).toBeOnTheScreen();
  });

  test('leaves no refusal on the job', async () => {
    const location = buildLocation({ permission: 'denied' });
    const job = buildVisit('09:00', '11:00', { status: 'in_progress' });
    await renderScreen(ROUTES.JOB_DETAIL, {
      ...AS_SAM,
      jobs: [job],
      params: { jobId: job.id },
      platform: { location },
    });
    await pressButton('Save this location');
    await pressButton('Open phone settings');

    await allowLocation(location);

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('the back button', () => {
  test('leaves a form that has no edits', async () => {
    const { navigation } = await renderScreen(ROUTES.CLIENT_FORM, AS_OWNER);

    await pressBack();

    await waitFor(() =>
      expect(navigation.getCurrentRoute().name).toBe(ROUTES.MORE),
    );
  });

  test('asks before it leaves a form that has edits', async () => {
    const { user } = await renderScreen(ROUTES.CLIENT_FORM, AS_OWNER);
    await user.type(screen.getByLabelText('Name'), 'Lee');

    await pressBack();

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('goes from another tab to Today', async () => {
    const { navigation } = await renderScreen(ROUTES.TODAY, AS_OWNER);
    await pressButton('Clients', 'tab');

    await pressBack();

    expect(navigation.getCurrentRoute().name).toBe(ROUTES.TODAY);
  });

  test('asks before it closes a sheet that has edits', async () => {
    const job = buildVisit('09:00', '11:00');
    const { user } = await renderScreen(ROUTES.JOB_DETAIL, {
      ...AS_SAM,
      jobs: [job],
      params: { jobId: job.id },
    });
    await pressButton(/^Add note/);
    await user.type(await screen.findByLabelText('Note'), 'Gate 44');

    // Android gives the press to the modal. The counterpart on iOS is VoiceOver's escape gesture.
    act(() =>
      Platform.OS === 'android'
        ? screen.UNSAFE_getByType(Modal).props.onRequestClose()
        : screen
            .UNSAFE_getByProps({ role: 'dialog' })
            .props.onAccessibilityEscape(),
    );

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});
