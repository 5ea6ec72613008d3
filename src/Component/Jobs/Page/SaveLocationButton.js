import { useState } from 'react';

import { usePlatform } from '../../../Context';
import { Button, Notice, showToast } from '../../../Control';
import { useAction } from '../../../Hooks/useAction';
import { saveJobLocation } from '../../../Redux/Jobs/jobThunks';

const SaveLocationButton = ({ job }) => {
  const { location } = usePlatform();
  const runAction = useAction();
  const [state, setState] = useState('idle');

  const saveLocation = async () => {
    if ((await location.requestPermission()) !== 'granted') {
      setState('denied');
      return;
    }
    setState('locating');
    const position = await location.getPosition().catch(() => null);
    setState(position ? 'idle' : 'failed');
    if (position) {
      await runAction(saveJobLocation(job, position), () =>
        showToast({ message: 'Location saved for this address.' }),
      );
    }
  };

  return (
    <>
      <Button
        label="Save this location"
        icon="crosshairs-gps"
        variant="secondary"
        size="small"
        loading={state === 'locating'}
        onPress={saveLocation}
      />
      {state === 'denied' && (
        <Notice
          tone="danger"
          message="Location is turned off for Tallyvan."
          actionLabel="Open phone settings"
          onAction={() => {
            setState('idle');
            location.openSettings();
          }}
        />
      )}
      {state === 'failed' && (
        <Notice
          tone="danger"
          message="Couldn't find your location. Try again outside or near a window."
        />
      )}
    </>
  );
};

export default SaveLocationButton;
