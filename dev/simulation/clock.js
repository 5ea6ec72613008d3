import { AsyncLocalStorage } from 'node:async_hooks';

const clockOffset = new AsyncLocalStorage();

/** Runs `task`, and every callback and timer that it starts, with Date wrong by offsetMs. Needs installDeviceClocks. */
export const runWithClockOffset = (offsetMs, task) =>
  clockOffset.run(offsetMs, task);

/** Replaces the global Date with one that follows runWithClockOffset. Returns the function that restores it. */
export const installDeviceClocks = () => {
  const SystemDate = Date;
  const getTime = () => SystemDate.now() + (clockOffset.getStore() ?? 0);
  global.Date = new Proxy(SystemDate, {
    construct: (target, args) =>
      args.length > 0 ? new SystemDate(...args) : new SystemDate(getTime()),
    get: (target, key) => (key === 'now' ? getTime : target[key]),
  });
  return () => {
    global.Date = SystemDate;
  };
};
