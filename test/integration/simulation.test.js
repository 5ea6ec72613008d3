import { simulate } from '../../dev/simulation/simulate';
import { startStack } from '../../dev/stack/startStack';

const TIMEOUT_MS = 300_000;

let stack;

beforeAll(async () => {
  stack = await startStack();
}, TIMEOUT_MS);

afterAll(() => stack.stop());

test.each([1, 2])(
  'six devices under faults lose and duplicate nothing with seed %i',
  async seed => {
    const { violations, counts } = await simulate(stack, {
      seed,
      operationCount: 500,
    });

    expect(violations).toEqual({
      lost: [],
      duplicated: [],
      diverged: [],
      forbidden: [],
      inconsistent: [],
    });
    expect(counts.replayed).toBeGreaterThan(0);
  },
  TIMEOUT_MS,
);
