/**
 * Runs the sync simulation against the real server, and exits with status 1 on any violation.
 *
 *   npm run simulate -- [--operations 100000] [--seed 1]
 */
import { parseArgs } from 'node:util';
import { runScript } from '../stack/prerequisites';
import { startStack } from '../stack/startStack';
import { simulate } from './simulate';

// Each round has a new organisation and its own checks, so a violation is found soon after its cause.
const OPERATIONS_PER_ROUND = 2_000;
const MAX_PRINTED_VIOLATION_COUNT = 5;

const parseCount = (name, text) => {
  if (!/^[1-9]\d*$/.test(text)) {
    throw new Error(`--${name} must be a positive integer, not "${text}"`);
  }
  return Number(text);
};

const addCounts = (totals, counts) =>
  Object.entries(counts).forEach(([name, count]) => {
    totals[name] = (totals[name] ?? 0) + count;
  });

const runRounds = async (stack, operationCount, firstSeed) => {
  const totals = { operations: 0 };
  for (let seed = firstSeed; totals.operations < operationCount; seed++) {
    const operations = Math.min(
      OPERATIONS_PER_ROUND,
      operationCount - totals.operations,
    );
    const { violations, counts } = await simulate(stack, {
      seed,
      operationCount: operations,
    });
    addCounts(totals, { operations, ...counts });
    Object.entries(violations).forEach(([kind, messages]) => {
      addCounts(totals, { [kind]: messages.length });
      messages.slice(0, MAX_PRINTED_VIOLATION_COUNT).forEach(message => {
        console.log(`seed ${seed}, ${kind}: ${message}`);
        process.exitCode = 1;
      });
    });
    console.log(`seed ${seed}: ${totals.operations} of ${operationCount}`);
  }
  console.table(totals);
};

runScript(async () => {
  const { values } = parseArgs({
    options: {
      operations: { type: 'string', default: '2000' },
      seed: { type: 'string', default: '1' },
    },
  });
  const operationCount = parseCount('operations', values.operations);
  const seed = parseCount('seed', values.seed);
  const stack = await startStack();
  try {
    await runRounds(stack, operationCount, seed);
  } finally {
    await stack.stop();
  }
});
