import { StyleSheet, View } from 'react-native';

import { AppText, Card, Icon } from '../../../Control';
import { listDashboardFigures } from '../../../Core/dashboardRules';
import { useMoney } from '../../../Hooks/useMoney';
import { SPACING } from '../../../Themes';
import { getChangeAppearance } from '../changeAppearance';

const FigureTile = ({ label, text, changePercent }) => {
  const change =
    changePercent === null ? null : getChangeAppearance(changePercent);

  return (
    <Card
      label={[`${label} ${text}`, change?.spokenText]
        .filter(Boolean)
        .join(', ')}
      style={styles.tile}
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
  tile: { flexGrow: 1, minWidth: '47.5%', gap: 0, paddingVertical: 14 },
  change: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});

export default FigureTiles;
