import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, ProgressBar, Touchable } from '../../Control';
import { ROUTES } from '../../routeNames';
import { SPACING, TOUCH_TARGET, useColors } from '../../Themes';
import { useSyncSummary } from './useSyncSummary';

/** Shows what is wrong with syncing, if anything, and opens the review screen. */
const SyncBanner = () => {
  const navigation = useNavigation();
  const route = useRoute();
  const colors = useColors();
  const summary = useSyncSummary();

  if (!summary || route.name === ROUTES.SYNC_REVIEW) {
    return null;
  }
  const { icon, tone, message, fraction } = summary;

  return (
    <Touchable
      role="button"
      label={`${message}. Open sync status`}
      onPress={() => navigation.navigate(ROUTES.SYNC_REVIEW)}
      style={[styles.banner, { backgroundColor: colors[`${tone}Surface`] }]}
    >
      <Icon name={icon} color={tone} maxScale={1.3} />
      <View style={styles.body}>
        <AppText variant="labelStrong" color={tone} maxScale={1.3}>
          {message}
        </AppText>
        {fraction !== undefined && (
          <ProgressBar
            fraction={fraction}
            style={{ backgroundColor: colors.card }}
          />
        )}
      </View>
      <Icon name="chevron-right" color={tone} maxScale={1} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  body: { flex: 1, gap: SPACING.xs },
});

export default SyncBanner;
