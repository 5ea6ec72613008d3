import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../Hooks';
import { useLeadingIconStyle } from '../../Hooks/useLeadingIconStyle';
import { SPACING } from '../../Themes';
import AppText from '../AppText';
import Icon from '../Icon';

/** The label above a field and the error or hint below it. */
const FieldFrame = ({ label, hint, error, style, children }) => {
  const iconStyle = useLeadingIconStyle();
  useAnnouncement(error && [label, error].filter(Boolean).join(': '));

  return (
    <View style={[styles.frame, style]}>
      {/* The control repeats the label, so a screen reader skips this copy. */}
      {Boolean(label) && (
        <AppText variant="label" aria-hidden>
          {label}
        </AppText>
      )}
      {children}
      {Boolean(error) && (
        <View style={styles.error}>
          <Icon
            name="alert-circle"
            size={18}
            color="danger"
            style={iconStyle}
          />
          <AppText
            role="alert"
            variant="caption"
            color="danger"
            style={styles.errorText}
          >
            {error}
          </AppText>
        </View>
      )}
      {Boolean(hint && !error) && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { gap: 6 },
  error: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xs },
  errorText: { flex: 1 },
});

export default FieldFrame;
