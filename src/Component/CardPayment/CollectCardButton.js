import { useNavigation } from '@react-navigation/native';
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
      onPress={() => navigation.navigate(ROUTES.COLLECT_PAYMENT, { invoiceId })}
    />
  );
};

export default CollectCardButton;
