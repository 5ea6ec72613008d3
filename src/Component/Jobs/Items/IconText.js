import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '../../../Control';
import { useLeadingIconStyle } from '../../../Hooks/useLeadingIconStyle';
import { SPACING } from '../../../Themes';

/** One line of secondary text after an icon. */
const IconText = ({ icon, color = 'textMuted', style, ...textProps }) => (
  <View style={[styles.row, style]}>
    <Icon name={icon} size={16} color={color} style={useLeadingIconStyle()} />
    <AppText
      variant="caption"
      color={color}
      style={styles.text}
      {...textProps}
    />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs + 2, maxWidth: '100%' },
  text: { flexShrink: 1 },
});

export default IconText;
