import { TEST_CARDS } from '../../testCards';
import { openSheet } from './openSheet';

// Long enough to see each state.
const STEP_DURATION_MS = 700;

const BEHAVIOURS_BY_LABEL = {
  'Card that approves': 'approve',
  'Card that declines': 'decline',
  'Card that times out': 'timeout',
  'Card that approves late': 'late',
  'Unreadable card': 'unreadable',
};

const createReaderError = code =>
  Object.assign(new Error(`The card reader failed with code "${code}".`), {
    code,
  });

const waitForStep = () =>
  new Promise(resolve => setTimeout(resolve, STEP_DURATION_MS));

const waitForAbort = signal =>
  new Promise(resolve => signal.addEventListener('abort', resolve));

const chooseBehaviour = async signal => {
  const { button } = await openSheet({
    title: 'Tap a test card',
    buttons: [...Object.keys(BEHAVIOURS_BY_LABEL), 'Cancel'],
    signal,
  });
  return BEHAVIOURS_BY_LABEL[button];
};

/**
 * behaviour is a key of TEST_CARDS, `unreadable`, `none` (no card is tapped),
 * `preparing` (never ready), `unlinked` or `unsupported`. With null, each read
 * asks which card to tap.
 */
export const createCardReader = behaviour => {
  let controller = new AbortController();

  const waitForCard = async signal => {
    await (behaviour === 'none' ? waitForAbort(signal) : waitForStep());
    return signal.aborted ? null : (behaviour ?? chooseBehaviour(signal));
  };

  return {
    readerType: 'proximity_reader',
    isSupported: async () => behaviour !== 'unsupported',

    async prepare() {
      controller = new AbortController();
      await (behaviour === 'preparing'
        ? waitForAbort(controller.signal)
        : waitForStep());
      if (behaviour === 'unlinked') {
        throw createReaderError('account_not_linked');
      }
    },

    async readCard() {
      const card = await waitForCard(controller.signal);
      if (!TEST_CARDS[card]) {
        throw createReaderError(card ? 'reader_error' : 'cancelled');
      }
      return { paymentCardData: TEST_CARDS[card] };
    },

    cancelRead: async () => controller.abort(),
  };
};
