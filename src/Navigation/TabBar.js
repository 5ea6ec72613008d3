import { View } from 'react-native';
import { AppText, Icon, Touchable } from '../Control';
import { createStyles, RADIUS, SPACING } from '../Themes';

const Tab = ({ route, navigation, title, icon, isSelected }) => {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textMuted';

  const selectTab = () => {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  };

  return (
    <Touchable
      role="tab"
      label={title}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={selectTab}
      style={styles.tab}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon name={icon} size={24} color={color} maxScale={1} />
      </View>
      <AppText
        variant="chip"
        color={color}
        maxScale={1.15}
        numberOfLines={1}
        style={[styles.label, !isSelected && styles.unselectedLabel]}
      >
        {title}
      </AppText>
    </Touchable>
  );
};

const TabBar = ({ state, descriptors, navigation, insets }) => {
  const styles = useStyles();

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, SPACING.sm) },
      ]}
    >
      {state.routes.map((route, index) => {
        const { title, icon, selectedIcon } = descriptors[route.key].options;
        const isSelected = index === state.index;
        return (
          <Tab
            key={route.key}
            route={route}
            navigation={navigation}
            title={title}
            icon={isSelected ? selectedIcon : icon}
            isSelected={isSelected}
          />
        );
      })}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm },
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  selectedPill: { backgroundColor: colors.infoSurface },
  label: { fontSize: 12 },
  unselectedLabel: { fontWeight: '500' },
}));

export default TabBar;
