import { StyleSheet, View } from 'react-native';

import { AppText, Card, Icon } from '../../../Control';
import { listDashboardFigures } from '../../../Core/dashboardRules';
import { joinLabel } from '../../../Core/text';
import { useTextScale } from '../../../Hooks';
import { useMoney } from '../../../Hooks/useMoney';
import { SPACING } from '../../../Themes';
import { getChangeAppearance } from '../changeAppearance';

const MIN_TILE_WIDTH = 150;
// One tile still fits a 320-point screen.
const MAX_WIDTH_SCALE = 1.9;

const FigureTile = ({ label, text, changePercent, note }) => {
  const minWidth = MIN_TILE_WIDTH * Math.min(useTextScale(), MAX_WIDTH_SCALE);
  const change =
    changePercent === null ? null : getChangeAppearance(changePercent);

  return (
    <Card
      label={joinLabel(`${label} ${text}`, change?.spokenText)}
      style={[styles.tile, { minWidth }]}
    >
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText variant="subtitle">{text}</AppText>
      {change && (
        <View style={styles.change}>
          <Icon name={change.icon} size={16} color={change.tone} />
          <AppText variant="chip" color={change.tone}>
            {change.text}
          </AppText>
        </View>
      )}
      {note && (
        <AppText variant="caption" color="textMuted">
          {note}
        </AppText>
      )}
    </Card>
  );
};

const FigureTiles = ({ dashboard }) => (
  <View style={styles.tiles}>
    {listDashboardFigures(dashboard, useMoney().organisation).map(figure => (
      <FigureTile key={figure.label} {...figure} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexGrow: 1, flexBasis: '40%', gap: 0, paddingVertical: 14 },
  change: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});

export default FigureTiles;
