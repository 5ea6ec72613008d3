import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppText,
  EmptyState,
  ErrorState,
  Header,
  IconButton,
  Notice,
  Screen,
  SegmentedControl,
  Skeleton,
} from '../../Control';
import { formatPeriod } from '../../Core/dashboardRules';
import { formatRecentTime } from '../../Core/dateFormat';
import { useIsNarrow } from '../../Hooks';
import { useAction } from '../../Hooks/useAction';
import { useTimeZone, useToday } from '../../Hooks/useToday';
import { shareDashboard } from '../../Redux/Dashboard/dashboard';
import FigureTiles from './Page/FigureTiles';
import RevenueCard from './Page/RevenueCard';
import TopClients from './Page/TopClients';
import UnpaidByAge from './Page/UnpaidByAge';
import { useDashboard } from './useDashboard';

const listRangeOptions = isNarrow => [
  { value: '7d', label: '7 days' },
  { value: '30d', label: '30 days' },
  { value: '90d', label: '90 days' },
  { value: 'ytd', label: isNarrow ? 'Year' : 'Year to date' },
];

const hasPreviousFigures = ({ previous }) =>
  previous.revenueCents + previous.invoicedCents + previous.jobsCompleted > 0;

const DashboardScreen = () => {
  const runAction = useAction();
  const today = useToday();
  const timeZone = useTimeZone();
  const isNarrow = useIsNarrow();
  const [range, setRange] = useState('30d');
  const { dashboard, error, isOnline, isStale, retry } = useDashboard(range);

  const renderFigures = () => (
    <>
      {isStale && (
        <Notice
          tone="neutral"
          icon="history"
          title={`Last updated ${formatRecentTime(dashboard.generatedAt, timeZone, today)}`}
          message={error?.message ?? 'These update when you reconnect.'}
          actionLabel="Retry"
          onAction={isOnline && error ? retry : undefined}
        />
      )}
      <RevenueCard key={range} dashboard={dashboard} />
      <FigureTiles dashboard={dashboard} />
      <TopClients clients={dashboard.topClients} />
      <UnpaidByAge buckets={dashboard.unpaidByAge} />
      {hasPreviousFigures(dashboard) && (
        <AppText
          variant="caption"
          color="textMuted"
          align="center"
        >{`"Prior" is ${formatPeriod(dashboard.previous, today)}.`}</AppText>
      )}
    </>
  );

  const renderPlaceholder = () => {
    if (!isOnline) {
      return (
        <EmptyState
          icon="cloud-off-outline"
          tone="neutral"
          title="These figures need a connection."
          message="Once they have loaded, they stay on your phone."
        />
      );
    }
    return error ? (
      <ErrorState
        title="Couldn't load the figures"
        message={error.message}
        onRetry={retry}
      />
    ) : (
      <Skeleton style={styles.skeleton} />
    );
  };

  return (
    <Screen
      header={
        <Header
          title="Dashboard"
          actions={
            dashboard && (
              <IconButton
                icon="export-variant"
                label="Share figures"
                color="onHeader"
                onPress={() => runAction(shareDashboard(dashboard))}
              />
            )
          }
        />
      }
    >
      <SegmentedControl
        label="Range"
        options={listRangeOptions(isNarrow)}
        value={range}
        onChange={setRange}
      />
      {dashboard ? renderFigures() : renderPlaceholder()}
    </Screen>
  );
};

const styles = StyleSheet.create({ skeleton: { padding: 0 } });

export default DashboardScreen;
