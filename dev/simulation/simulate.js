import { SimpleFaker } from '@faker-js/faker';
import { HOUR_MS } from '../../src/Core/dates';
import { createBusiness } from '../stack/accounts';
import { openApiSession } from '../stack/apiSession';
import {
  findDifferences,
  findDuplicatedChanges,
  findForbiddenRecords,
  findInconsistentInvoices,
  findLostChanges,
} from './checks';
import { installDeviceClocks } from './clock';
import { readFullSync } from './fullSync';
import { createLedger, getAppliedResult } from './ledger';
import { createParticipant } from './participant';
import { findStaleDocuments } from './storedDocuments';

const OPERATIONS_PER_SERVER_KILL = 400;

const createRandom = seed => new SimpleFaker({ seed });

/** Returns a function that numbers records in the order that any user first saw them. */
const createRecordRanking = () => {
  const ranks = new Map();
  return ({ id }) => ranks.get(id) ?? ranks.set(id, ranks.size).get(id);
};

/** Returns six devices: an owner's two, an admin's and three technicians'. */
const createParticipants = async (seed, context) => {
  const business = await createBusiness(context.stack);
  const otherMembers = await Promise.all(
    ['admin', 'technician', 'technician', 'technician'].map(role =>
      business.addMember({ name: role, role }),
    ),
  );
  return Promise.all(
    [business.owner, business.owner, ...otherMembers].map((member, index) => {
      const random = createRandom([seed, index]);
      const options = {
        name: `device ${index}`,
        member,
        random,
        clockOffsetMs: random.number.int({ min: -6, max: 6 }) * HOUR_MS,
        usesSocket: index % 3 === 0,
      };
      return createParticipant(options, context);
    }),
  );
};

const runOperations = async (participants, operationCount, context) => {
  const { stack, faultCounts } = context;
  let savedCount = 0;
  const restartServer = async () => {
    faultCounts.serverKill = (faultCounts.serverKill ?? 0) + 1;
    await stack.stopServer('SIGKILL');
    await stack.startServer();
  };
  let serverRestart = Promise.resolve();
  const runSteps = async participant => {
    while (savedCount < operationCount) {
      const isSaved = await participant.runStep();
      if (isSaved && ++savedCount % OPERATIONS_PER_SERVER_KILL === 0) {
        serverRestart = serverRestart.then(restartServer);
      }
    }
  };
  try {
    await Promise.all(participants.map(runSteps));
  } finally {
    savedCount = operationCount;
    await serverRestart;
  }
};

const findViolations = async (participants, { stack, ledger }) => {
  const snapshots = await Promise.all(
    participants.map(async ({ member }) =>
      readFullSync(await openApiSession(stack.url, member)),
    ),
  );
  const [ownerSnapshot] = snapshots;
  const listDifferences = () =>
    participants.flatMap((participant, index) =>
      findDifferences(participant, snapshots[index]),
    );

  // The second comparison is of what each device has stored.
  const differences = listDifferences();
  for (const { device } of participants) {
    device.setIsOnline(false);
    await device.launch();
    await device.sync();
  }
  const queues = participants.map(({ device }) =>
    device.select(state => state.queue.changes),
  );
  return {
    lost: findLostChanges(ledger.listEntries(), ownerSnapshot, queues),
    duplicated: findDuplicatedChanges(ledger.listEntries(), ownerSnapshot),
    diverged: [...new Set([...differences, ...listDifferences()])],
    forbidden: participants.flatMap(participant =>
      findForbiddenRecords(participant, ownerSnapshot),
    ),
    inconsistent: [
      ...findInconsistentInvoices(ownerSnapshot),
      ...(await findStaleDocuments(
        stack,
        participants[0].member.api.tokens.orgId,
      )),
    ],
  };
};

const countOutcomes = entries => {
  const countEntries = predicate => entries.filter(predicate).length;
  return {
    changes: entries.length,
    applied: countEntries(getAppliedResult),
    replayed: countEntries(
      ({ results }) =>
        results.filter(({ status }) => status === 'applied').length > 1,
    ),
    conflicts: countEntries(entry => getAppliedResult(entry)?.conflict),
    unappliedPayments: countEntries(
      entry => getAppliedResult(entry)?.unapplied,
    ),
    rejected: countEntries(({ results }) =>
      results.some(({ status }) => status === 'rejected'),
    ),
  };
};

/**
 * Runs operationCount saves in a new organisation of `stack` under faults, lets every device recover, and checks the
 * result. Resolves with {violations, counts}. The seed fixes each device's random sequence, but not their interleaving.
 */
export const simulate = async (stack, { seed, operationCount }) => {
  const context = {
    stack,
    ledger: createLedger(),
    faultCounts: {},
    rankRecord: createRecordRanking(),
  };
  const restoreClock = installDeviceClocks();
  let participants = [];
  try {
    participants = await createParticipants(seed, context);
    await runOperations(participants, operationCount, context);
    // The first pass drains every queue, and the second reads what the others sent.
    await Promise.all(participants.map(({ recover }) => recover()));
    await Promise.all(participants.map(({ recover }) => recover()));
    return {
      violations: await findViolations(participants, context),
      counts: {
        ...countOutcomes(context.ledger.listEntries()),
        ...context.faultCounts,
      },
    };
  } finally {
    participants.forEach(({ device }) => device.kill());
    restoreClock();
  }
};
