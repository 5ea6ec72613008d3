import { useNavigation } from '@react-navigation/native';

import { ListCard, SectionHeading } from '../../../Control';
import { formatCount } from '../../../Core/text';
import { ROUTES } from '../../../routeNames';
import BarRow from '../Items/BarRow';

const BUCKETS = {
  not_due: { title: 'Not due yet', color: 'primary' },
  days_1_30: { title: '1–30 days late', color: 'warning' },
  days_31_60: { title: '31–60 days late', color: 'danger' },
  days_61_90: { title: '61–90 days late', color: 'danger' },
  days_over_90: { title: 'Over 90 days late', color: 'danger' },
};

const UnpaidByAge = ({ buckets }) => {
  const navigation = useNavigation();
  const unpaidBuckets = buckets.filter(bucket => bucket.balanceCents > 0);
  const maxCents = Math.max(...buckets.map(bucket => bucket.balanceCents));

  const openInvoices = bucket =>
    navigation.popTo(ROUTES.TABS, {
      screen: ROUTES.INVOICES,
      params: { filter: bucket === 'not_due' ? 'sent' : 'overdue' },
    });

  return (
    unpaidBuckets.length > 0 && (
      <>
        <SectionHeading title="Unpaid by age" />
        <ListCard>
          {unpaidBuckets.map(({ bucket, invoiceCount, balanceCents }) => (
            <BarRow
              key={bucket}
              {...BUCKETS[bucket]}
              detail={formatCount(invoiceCount, 'invoice')}
              cents={balanceCents}
              maxCents={maxCents}
              onPress={() => openInvoices(bucket)}
            />
          ))}
        </ListCard>
      </>
    )
  );
};

export default UnpaidByAge;
