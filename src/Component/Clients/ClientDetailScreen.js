import { useSelector } from 'react-redux';
import {
  AppText,
  Button,
  Card,
  Header,
  IconButton,
  Notice,
  RecordRemovedScreen,
  Screen,
  SectionHeading,
} from '../../Control';
import { selectIsClientUnsent } from '../../Redux/Clients/clientSelectors';
import { selectEstimatesByClient } from '../../Redux/Estimates/estimateSelectors';
import { selectInvoicesByClient } from '../../Redux/Invoices/invoiceSelectors';
import { selectJobsByClient } from '../../Redux/Jobs/jobSelectors';
import {
  selectClientById,
  selectIsManager,
} from '../../Redux/Records/recordSelectors';
import { selectIsLoading } from '../../Redux/Sync/syncSelectors';
import { ROUTES } from '../../routeNames';
import EstimateRow from '../Estimates/Items/EstimateRow';
import InvoiceRow from '../Invoices/Items/InvoiceRow';
import JobRow from '../Jobs/Items/JobRow';
import ClientAddresses from './Page/ClientAddresses';
import ClientBalanceCard from './Page/ClientBalanceCard';
import ClientSummaryCard from './Page/ClientSummaryCard';
import HistorySection from './Page/HistorySection';
import { useClientHistory } from './useClientHistory';
import { useClientMenu } from './useClientMenu';

const renderJob = ({ id }) => (
  <JobRow key={id} jobId={id} showsClient={false} />
);
const renderInvoice = ({ id }) => (
  <InvoiceRow key={id} invoiceId={id} showsClient={false} />
);
const renderEstimate = ({ id }) => (
  <EstimateRow key={id} estimateId={id} showsClient={false} />
);

const ClientDetail = ({ client, navigation }) => {
  const isManager = useSelector(selectIsManager);
  const jobs = useSelector(state => selectJobsByClient(state, client.id));
  const invoices = useSelector(state =>
    selectInvoicesByClient(state, client.id),
  );
  const estimates = useSelector(state =>
    selectEstimatesByClient(state, client.id),
  );
  const jobHistory = useClientHistory('jobs', client.id);
  const invoiceHistory = useClientHistory('invoices', client.id);
  const isUnsent = useSelector(state => selectIsClientUnsent(state, client.id));
  // The cache omits old records, so only the server can confirm that there are none.
  const isHistoryKnown =
    isUnsent || (jobHistory.isComplete && invoiceHistory.isComplete);
  const canDelete =
    isHistoryKnown && jobs.length + invoices.length + estimates.length === 0;
  const { menuItems, restore } = useClientMenu(client, { canDelete });
  const params = { clientId: client.id };

  const primaryAction = client.archived ? (
    <Button
      icon="archive-arrow-up-outline"
      label="Restore client"
      onPress={restore}
    />
  ) : (
    <Button
      icon="plus"
      label="New job"
      onPress={() => navigation.navigate(ROUTES.JOB_FORM, params)}
    />
  );

  return (
    <Screen
      footer={isManager && primaryAction}
      header={
        <Header
          title="Client"
          menuItems={menuItems}
          actions={
            <IconButton
              icon="pencil-outline"
              label="Edit client"
              color="onHeader"
              onPress={() => navigation.navigate(ROUTES.CLIENT_FORM, params)}
            />
          }
        />
      }
    >
      {client.archived && (
        <Notice
          tone="neutral"
          icon="archive-outline"
          message="Archived. This client isn't offered for new jobs."
        />
      )}
      <ClientSummaryCard client={client} />
      <ClientBalanceCard clientId={client.id} />
      <ClientAddresses client={client} />
      {Boolean(client.notes) && (
        <>
          <SectionHeading title="Notes" />
          <Card>
            <AppText selectable>{client.notes}</AppText>
          </Card>
        </>
      )}
      <HistorySection
        title="Jobs"
        recordsName="jobs"
        records={jobs}
        renderRow={renderJob}
        history={jobHistory}
      />
      {invoices.length > 0 && (
        <HistorySection
          title="Invoices"
          recordsName="invoices"
          records={invoices}
          renderRow={renderInvoice}
          history={invoiceHistory}
        />
      )}
      {estimates.length > 0 && (
        <HistorySection
          title="Estimates"
          recordsName="estimates"
          records={estimates}
          renderRow={renderEstimate}
        />
      )}
    </Screen>
  );
};

const ClientDetailScreen = ({ navigation, route }) => {
  const client = useSelector(state =>
    selectClientById(state, route.params.clientId),
  );
  const isLoading = useSelector(selectIsLoading);

  if (client) {
    return (
      <ClientDetail key={client.id} client={client} navigation={navigation} />
    );
  }
  return (
    <RecordRemovedScreen
      title="Client"
      recordName="client"
      isLoading={isLoading}
    />
  );
};

export default ClientDetailScreen;
