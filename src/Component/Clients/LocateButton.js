import { useState } from 'react';

import { usePlatform } from '../../Context';
import { Button, Notice } from '../../Control';

/** Asks for the location permission and calls onPosition({lat, lng}), or says below itself why it could not. */
const LocateButton = ({ onPosition, ...buttonProps }) => {
  const { location } = usePlatform();
  const [status, setStatus] = useState('idle');

  const locate = async () => {
    if ((await location.requestPermission()) !== 'granted') {
      setStatus('denied');
      return;
    }
    setStatus('locating');
    const position = await location.getPosition().catch(() => null);
    setStatus(position ? 'idle' : 'failed');
    if (position) {
      await onPosition(position);
    }
  };

  const openSettings = () => {
    setStatus('idle');
    location.openSettings();
  };

  return (
    <>
      <Button
        icon="crosshairs-gps"
        size="small"
        loading={status === 'locating'}
        onPress={locate}
        {...buttonProps}
      />
      {status === 'denied' && (
        <Notice
          tone="danger"
          message="Tallyvan isn't allowed to use your location."
          actionLabel="Open phone settings"
          onAction={openSettings}
        />
      )}
      {status === 'failed' && (
        <Notice
          tone="danger"
          message="Couldn't find your location. Try again outside or near a window."
        />
      )}
    </>
  );
};

export default LocateButton;
