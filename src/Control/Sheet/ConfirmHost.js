import { useEffect, useState } from 'react';
import ConfirmSheet from './ConfirmSheet';

// iOS presents a modal only from the topmost one, so each Sheet mounts a host
// and the newest host shows the request.
const hosts = [];

/**
 * Asks in a sheet and resolves to true when the user confirms.
 * options: { title, message?, confirmLabel, cancelLabel?, destructive? }
 */
export const confirmAction = options =>
  new Promise(resolve => hosts.at(-1)({ ...options, onResult: resolve }));

export const confirmDiscard = () =>
  confirmAction({
    title: 'Discard changes?',
    message: "What you entered hasn't been saved.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });

const ConfirmHost = () => {
  const [request, setRequest] = useState(null);

  useEffect(() => {
    hosts.push(setRequest);
    return () => {
      hosts.splice(hosts.indexOf(setRequest), 1);
    };
  }, []);

  return (
    request && <ConfirmSheet {...request} onClose={() => setRequest(null)} />
  );
};

export default ConfirmHost;
