import { StyleSheet, View } from 'react-native';

import { AppText, Button } from '../../../Control';
import { SPACING } from '../../../Themes';

const OlderInvoicesButton = ({ history }) => (
  <View style={styles.footer}>
    {history.hasMore ? (
      <Button
        variant="text"
        icon="history"
        label="Load older invoices"
        loading={history.isLoading}
        onPress={history.loadMore}
      />
    ) : (
      <AppText variant="caption" color="textMuted" align="center">
        There are no older invoices.
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({ footer: { paddingTop: SPACING.md } });

export default OlderInvoicesButton;
