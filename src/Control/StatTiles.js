import { View } from 'react-native';
import { createStyles, RADIUS, SPACING } from '../Themes';
import AppText from './AppText';
import Touchable from './Touchable';

// The header does not scroll, so its text must leave room for the content.
const MAX_TEXT_SCALE = 1.3;

const StatTile = ({ value, label, onPress, minWidth }) => {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  const containerProps = onPress
    ? { onPress }
    : { accessible: true, role: 'group' };

  return (
    <Container
      aria-label={`${value} ${label}`}
      style={[styles.tile, { minWidth }]}
      {...containerProps}
    >
      <AppText variant="headline" color="onHeader" maxScale={MAX_TEXT_SCALE}>
        {value}
      </AppText>
      <AppText
        variant="chip"
        color="onHeader"
        maxScale={MAX_TEXT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Container>
  );
};

/** The figures in a TabHeader: [{ value, label, onPress? }]. */
const StatTiles = ({ stats }) => {
  const styles = useStyles();
  // Tiles share the row equally unless a long figure needs more.
  const minWidth = stats.length > 2 ? '30.5%' : '48%';

  return (
    <View style={styles.tiles}>
      {stats.map(stat => (
        <StatTile key={stat.label} minWidth={minWidth} {...stat} />
      ))}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colors.headerSurface,
  },
  label: { fontWeight: '400' },
}));

export default StatTiles;
