import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, SPACING, TOUCH_TARGET } from '../Themes';
import AppText from './AppText';
import Icon from './Icon';
import StatTiles from './StatTiles';
import Touchable from './Touchable';

/** The large header of a tab. titleHint says what onTitlePress does, for screen readers. */
const TabHeader = ({
  title,
  eyebrow,
  onTitlePress,
  titleHint,
  actions,
  stats,
  style,
  children,
}) => {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + SPACING.md;

  const heading = (
    <AppText
      role="heading"
      variant="title"
      color="onHeader"
      maxScale={1.3}
      style={styles.title}
    >
      {title}
    </AppText>
  );

  return (
    <View style={[styles.header, { paddingTop }, style]}>
      <View style={styles.bar}>
        <View style={styles.title}>
          {Boolean(eyebrow) && (
            <AppText variant="caption" color="onHeaderMuted" maxScale={1.5}>
              {eyebrow}
            </AppText>
          )}
          {onTitlePress ? (
            <Touchable
              role="button"
              label={titleHint ? `${title}, ${titleHint}` : title}
              onPress={onTitlePress}
              style={styles.titleButton}
            >
              {heading}
              <Icon
                name="chevron-down"
                size={26}
                color="onHeader"
                maxScale={1}
              />
            </Touchable>
          ) : (
            heading
          )}
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
      {stats?.length > 0 && <StatTiles stats={stats} />}
      {children}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  header: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
    backgroundColor: colors.header,
  },
  bar: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  title: { flexShrink: 1 },
  titleButton: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  // The margin aligns a 24-point icon in its 48-point button with the gutter.
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.md,
  },
}));

export default TabHeader;
