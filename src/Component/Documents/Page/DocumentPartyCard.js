import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { Avatar, ListCard, ListRow } from '../../../Control';
import { formatDay } from '../../../Core/dateFormat';
import { getDay } from '../../../Core/dates';
import { useTimeZone, useToday } from '../../../Hooks/useToday';
import {
  selectClientById,
  selectJobById,
} from '../../../Redux/Records/recordSelectors';
import { ROUTES } from '../../../routeNames';

/** The client and job of a document. It opens the job, or the client when there is no job. */
const DocumentPartyCard = ({ clientId, jobId, isLink = true }) => {
  const navigation = useNavigation();
  const today = useToday();
  const timeZone = useTimeZone();
  const client = useSelector(state => selectClientById(state, clientId));
  const job = useSelector(state => selectJobById(state, jobId));
  if (!client) {
    return null;
  }

  const openRecord = () =>
    job
      ? navigation.navigate(ROUTES.JOB_DETAIL, { jobId })
      : navigation.navigate(ROUTES.CLIENT_DETAIL, { clientId });

  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={client.name} />}
        title={client.name}
        subtitle={
          job
            ? `${job.title} · ${formatDay(getDay(job.startAt, timeZone), today)}`
            : client.address
        }
        hasChevron={isLink}
        onPress={isLink ? openRecord : undefined}
      />
    </ListCard>
  );
};

export default DocumentPartyCard;
