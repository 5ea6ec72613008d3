import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../Control';
import { CARD_OFFLINE_MESSAGE } from '../../Core/cardRules';
import { selectIsOnline } from '../../Redux/Sync/syncSelectors';
import { ROUTES } from '../../routeNames';

const CollectCardButton = ({ invoiceId }) => {
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);

  return (
    <Button
      label="Collect card"
      icon="contactless-payment"
      disabled={!isOnline}
      accessibilityHint={isOnline ? undefined : CARD_OFFLINE_MESSAGE}
      style={styles.button}
      onPress={() => navigation.navigate(ROUTES.COLLECT_PAYMENT, { invoiceId })}
    />
  );
};

// ButtonRow stretches only a Button that is its direct child.
const styles = StyleSheet.create({ button: { flexGrow: 1 } });

export default CollectCardButton;
