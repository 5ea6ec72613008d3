import { useEffect, useState } from 'react';
import ConfirmSheet from './ConfirmSheet';

// iOS presents a modal only from the topmost one, so each Sheet mounts a host
// and the newest host shows the request.
const hosts = [];
let requestCount = 0;

/**
 * Asks in a sheet and resolves to true when the user confirms.
 * options: { title, message?, confirmLabel, cancelLabel?, destructive? }
 */
export const confirmAction = options =>
  new Promise(resolve => {
    requestCount += 1;
    hosts.at(-1)({ id: requestCount, options, resolve });
  });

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

  // The key remounts the sheet when one request follows another within a render.
  return (
    request && (
      <ConfirmSheet
        key={request.id}
        {...request.options}
        onResult={request.resolve}
        onClose={() => setRequest(null)}
      />
    )
  );
};

export default ConfirmHost;
