import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS } from '../Core/dates';

const listeners = new Set();
let timerId;
let appStateSubscription;

export const getCurrentMinute = () =>
  Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

const scheduleTick = () => {
  clearTimeout(timerId);
  timerId = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
};

const handleTick = () => {
  scheduleTick();
  listeners.forEach(listener => listener());
};

/** Calls listener at each new minute, and on foreground because timers pause in the background. One timer serves all listeners. */
export const subscribeToClock = listener => {
  if (listeners.size === 0) {
    scheduleTick();
    appStateSubscription = AppState.addEventListener('change', handleTick);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearTimeout(timerId);
      appStateSubscription.remove();
    }
  };
};

/** The start of the current minute, in epoch milliseconds. Renders once a minute. */
export const useNow = () =>
  useSyncExternalStore(subscribeToClock, getCurrentMinute);
