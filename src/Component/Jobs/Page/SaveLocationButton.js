import { showToast } from '../../../Control';
import { useAction } from '../../../Hooks/useAction';
import { saveJobLocation } from '../../../Redux/Jobs/jobThunks';
import LocateButton from '../../Clients/LocateButton';

const SaveLocationButton = ({ job }) => {
  const runAction = useAction();

  const saveLocation = position =>
    runAction(saveJobLocation(job, position), () =>
      showToast({ message: 'Location saved for this address.' }),
    );

  return (
    <LocateButton
      label="Save this location"
      variant="secondary"
      onPosition={saveLocation}
    />
  );
};

export default SaveLocationButton;
