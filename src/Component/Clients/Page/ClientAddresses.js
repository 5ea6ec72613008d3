import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Icon,
  IconButton,
  ListCard,
  SectionHeading,
} from '../../../Control';
import { formatCoordinates } from '../../../Core/coordinates';
import { SPACING } from '../../../Themes';
import { openDirections } from '../../../Utils/links';

const AddressRow = ({ location }) => {
  const destination = location.address || formatCoordinates(location);

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        {Boolean(location.label) && (
          <AppText variant="labelStrong" color="textMuted">
            {location.label}
          </AppText>
        )}
        {Boolean(destination) && <AppText selectable>{destination}</AppText>}
        {Boolean(location.accessNotes) && (
          <View style={styles.accessNotes}>
            <Icon name="key-outline" size={18} color="textMuted" />
            <AppText
              selectable
              variant="caption"
              color="textMuted"
              style={styles.text}
            >
              {location.accessNotes}
            </AppText>
          </View>
        )}
      </View>
      {Boolean(destination) && (
        <IconButton
          icon="near-me"
          color="primary"
          label={`Navigate to ${destination}`}
          onPress={() => openDirections(location)}
        />
      )}
    </View>
  );
};

const ClientAddresses = ({ client }) => {
  const locations = [client, ...client.additionalAddresses].filter(
    location =>
      location.address || location.accessNotes || formatCoordinates(location),
  );

  if (locations.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={locations.length > 1 ? 'Addresses' : 'Address'} />
      <ListCard>
        {locations.map(location => (
          <AddressRow key={location.id} location={location} />
        ))}
      </ListCard>
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 2 },
  accessNotes: { flexDirection: 'row', gap: 6 },
});

export default ClientAddresses;
