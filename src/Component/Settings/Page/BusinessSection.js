import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  ListCard,
  ListRow,
  SectionHeading,
  StatusChip,
} from '../../../Control';
import { formatDecimal } from '../../../Core/decimal';
import { selectServerUrl } from '../../../Redux/Preferences/preferences';
import {
  selectIsManager,
  selectOrganisation,
} from '../../../Redux/Records/recordSelectors';
import { ROUTES } from '../../../routeNames';
import { openWebPage } from '../../../Utils/links';
import TaxRateSheet from './TaxRateSheet';

const CardAcceptanceRow = ({ isEnabled, isEligible }) => {
  const eligibility = isEligible
    ? 'You can take cards.'
    : 'For the business, but not yet for you.';

  return (
    <ListRow
      title="Card acceptance"
      titleVariant="body"
      subtitle={isEnabled && eligibility}
      trailing={
        isEnabled ? (
          <StatusChip label="On" icon="check-circle" tone="success" />
        ) : (
          <StatusChip label="Off" icon="minus-circle" />
        )
      }
    />
  );
};

const BusinessSection = ({ member }) => {
  const navigation = useNavigation();
  const organisation = useSelector(selectOrganisation);
  const isManager = useSelector(selectIsManager);
  const serverUrl = useSelector(selectServerUrl);
  const [isTaxSheetOpen, setIsTaxSheetOpen] = useState(false);

  const managerRows = [
    {
      title: 'Default tax rate',
      value: `${formatDecimal(organisation.defaultTaxRate)}%`,
      onPress: () => setIsTaxSheetOpen(true),
    },
    {
      title: 'Service types',
      value: String(organisation.serviceTypes.length),
      onPress: () => navigation.navigate(ROUTES.SERVICE_TYPES),
    },
    {
      title: 'Business website',
      subtitle: 'Team, logo, reminders, import and export',
      role: 'link',
      onPress: () => openWebPage(serverUrl),
    },
  ];

  return (
    <>
      <SectionHeading title="Business" />
      <ListCard>
        <ListRow
          title={organisation.name}
          subtitle={`${organisation.currency} · ${organisation.timezone.replace(/_/g, ' ')}`}
        />
        <CardAcceptanceRow
          isEnabled={organisation.cardAcceptanceEnabled}
          isEligible={member.tapToPayEligible}
        />
        {isManager &&
          managerRows.map(row => (
            <ListRow key={row.title} titleVariant="body" hasChevron {...row} />
          ))}
      </ListCard>
      {isTaxSheetOpen && (
        <TaxRateSheet
          taxRate={organisation.defaultTaxRate}
          onClose={() => setIsTaxSheetOpen(false)}
        />
      )}
    </>
  );
};

export default BusinessSection;
