import { StyleSheet, View } from 'react-native';
import { SPACING } from '../Themes';
import AppText from './AppText';
import Button from './Button';

/** actionHint completes a short actionLabel for screen readers: "Add" + "line item". */
const SectionHeading = ({ title, actionLabel, actionHint, onAction }) => (
  <View style={styles.heading}>
    <AppText
      role="heading"
      aria-level={2}
      variant="bodyStrong"
      style={styles.title}
    >
      {title}
    </AppText>
    {Boolean(actionLabel && onAction) && (
      <Button
        variant="text"
        size="small"
        label={actionLabel}
        aria-label={actionHint ? `${actionLabel} ${actionHint}` : actionLabel}
        onPress={onAction}
        style={styles.action}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginTop: SPACING.xs,
    marginBottom: -SPACING.xs,
    paddingLeft: SPACING.xs,
  },
  title: { flexShrink: 1 },
  // The touch target stays 48 points high without making the heading taller.
  action: { marginVertical: -13, justifyContent: 'flex-end' },
});

export default SectionHeading;
