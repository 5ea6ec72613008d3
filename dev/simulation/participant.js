import { setTimeout as sleep } from 'node:timers/promises';
import { openSocket } from '../../src/API/socket';
import { listSendableChanges } from '../../src/Core/queueRules';
import { StorageError } from '../../src/Redux/Storage/StorageError';
import { selectIsLoading } from '../../src/Redux/Sync/syncSelectors';
import { waitUntil } from '../stack/network';
import { runWithClockOffset } from './clock';
import { connectDevice } from './connectDevice';
import { createUser } from './user';

// The probability of each fault: per request, per storage write, or per step of the user.
const FAULT_PROBABILITIES = {
  droppedRequest: 0.05,
  droppedResponse: 0.08,
  expiredToken: 0.02,
  appKill: 0.004,
  lostSignal: 0.03,
  fullDisk: 0.005,
};
const RECOVERY_PROBABILITY = 0.1;
const REVIEW_PROBABILITY = 0.2;
const SYNC_PROBABILITY = 0.15;
const OFFLINE_STEP_MS = 5;

const selectChanges = state => state.queue.changes;

/** Returns one device and its user, who act under faults until recover() is called. */
export const createParticipant = async (
  { name, member, clockOffsetMs, usesSocket, random },
  { stack, ledger, faultCounts, rankRecord },
) => {
  let areFaultsEnabled = false;
  const injectFault = fault => {
    const isInjected =
      areFaultsEnabled && random.datatype.boolean(FAULT_PROBABILITIES[fault]);
    if (isInjected) {
      faultCounts[fault] = (faultCounts[fault] ?? 0) + 1;
    }
    return isInjected;
  };
  const withClock = task => () => runWithClockOffset(clockOffsetMs, task);

  const device = await runWithClockOffset(clockOffsetMs, () =>
    connectDevice(stack, member, {
      injectFault,
      onResult: ledger.recordResult,
      beforeWrite: () => injectFault('appKill') && device.kill(),
      ...(usesSocket && { openSocket }),
    }),
  );
  const user = createUser({ device, random, ledger, rankRecord });

  const changeConditions = () => {
    const isRecovering = random.datatype.boolean(RECOVERY_PROBABILITY);
    if (injectFault('lostSignal') || isRecovering) {
      device.setIsOnline(isRecovering);
    }
    if (injectFault('fullDisk') || isRecovering) {
      device.storage.setIsFull(!isRecovering);
    }
  };

  /** Resolves with whether the user saved something. */
  const performOperation = async () => {
    const thunk =
      (random.datatype.boolean(REVIEW_PROBABILITY) && user.chooseReview()) ||
      user.chooseOperation();
    if (!thunk) {
      return false;
    }
    try {
      await device.dispatch(thunk);
    } catch (error) {
      if (error instanceof StorageError) {
        return false;
      }
      throw error;
    }
    device
      .select(selectChanges)
      .forEach(change => ledger.recordSaved(change, name));
    return true;
  };

  const runStep = async () => {
    areFaultsEnabled = true;
    if (!device.isAlive()) {
      await device.launch();
    }
    changeConditions();
    const isLoading = device.select(selectIsLoading);
    const isSaved = !isLoading && (await performOperation());
    if (!device.isOnline()) {
      await sleep(OFFLINE_STEP_MS);
    } else if (isLoading || random.datatype.boolean(SYNC_PROBABILITY)) {
      await device.sync();
    }
    return isSaved;
  };

  const recover = async () => {
    areFaultsEnabled = false;
    device.storage.setIsFull(false);
    if (!device.isAlive()) {
      await device.launch();
    }
    device.setIsOnline(true);
    await waitUntil(
      async () => {
        await device.sync();
        return listSendableChanges(device.select(selectChanges)).length === 0;
      },
      { description: `the queue of ${name} to drain` },
    );
  };

  return {
    name,
    member,
    role: user.role,
    device,
    runStep: withClock(runStep),
    recover: withClock(recover),
  };
};
