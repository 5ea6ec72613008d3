import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../Control';
import { SPACING } from '../../../Themes';

/** Shows a result of describeChange or describeNotice. Its text is selectable, so that a lost value can be copied. */
const ChangeSummary = ({ description: { title, subject, details } }) => (
  <View style={styles.summary}>
    <View>
      <AppText variant="headline">{title}</AppText>
      {Boolean(subject) && (
        <AppText variant="caption" color="textMuted">
          {subject}
        </AppText>
      )}
    </View>
    {details.length > 0 && <AppText selectable>{details.join('\n')}</AppText>}
  </View>
);

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
});

export default ChangeSummary;
