import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import {
  AppText,
  IconButton,
  SearchField,
  TabHeader,
  Touchable,
} from '../../../Control';
import { getBalanceCents } from '../../../Core/invoiceRules';
import { sumCents } from '../../../Core/money';
import { useMoney } from '../../../Hooks/useMoney';
import {
  selectEstimates,
  selectIsManager,
} from '../../../Redux/Records/recordSelectors';
import { selectIsLoading } from '../../../Redux/Sync/syncSelectors';
import { ROUTES } from '../../../routeNames';
import { SPACING, TOUCH_TARGET } from '../../../Themes';

const InvoicesHeader = ({ groups, query, onQueryChange, onFilterChange }) => {
  const navigation = useNavigation();
  const { formatMoney } = useMoney();
  const isManager = useSelector(selectIsManager);
  const hasEstimates = useSelector(state => selectEstimates(state).size > 0);
  const isLoading = useSelector(selectIsLoading);
  const [isSearching, setIsSearching] = useState(false);
  const overdueCents = sumCents(groups.overdue, getBalanceCents);
  const outstandingCents =
    overdueCents +
    sumCents([...groups.sent, ...groups.partially_paid], getBalanceCents);

  const toggleSearch = () => {
    onQueryChange('');
    setIsSearching(!isSearching);
  };

  // A sum of the records loaded so far would be wrong.
  const formatTotal = cents => (isLoading ? '…' : formatMoney(cents));
  const stats = [
    {
      value: formatTotal(outstandingCents),
      label: isManager ? 'outstanding' : 'due on your jobs',
    },
    {
      value: formatTotal(overdueCents),
      label: 'overdue',
      onPress: () => onFilterChange('overdue'),
    },
  ];

  return (
    <TabHeader
      title="Invoices"
      stats={isSearching ? undefined : stats}
      actions={
        <>
          {hasEstimates && (
            <Touchable
              role="button"
              label="Estimates"
              onPress={() => navigation.navigate(ROUTES.ESTIMATES)}
              style={styles.link}
            >
              <AppText variant="bodyStrong" color="onHeader" maxScale={1.3}>
                Estimates
              </AppText>
            </Touchable>
          )}
          <IconButton
            icon={isSearching ? 'close' : 'magnify'}
            label={isSearching ? 'Close search' : 'Search invoices'}
            color="onHeader"
            onPress={toggleSearch}
          />
        </>
      }
    >
      {isSearching && (
        <SearchField
          label="Search invoices"
          placeholder="Client, phone or number"
          autoFocus
          value={query}
          onChangeText={onQueryChange}
        />
      )}
    </TabHeader>
  );
};

const styles = StyleSheet.create({
  link: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
});

export default InvoicesHeader;
