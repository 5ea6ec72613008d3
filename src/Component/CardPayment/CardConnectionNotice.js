import { useSelector } from 'react-redux';
import { Notice } from '../../Control';
import { CARD_OFFLINE_MESSAGE } from '../../Core/cardRules';
import { selectIsOnline } from '../../Redux/Sync/syncSelectors';

/** Says why the card button is disabled. Renders nothing while online. */
const CardConnectionNotice = () =>
  useSelector(selectIsOnline) ? null : (
    <Notice
      tone="neutral"
      icon="credit-card-wireless-off-outline"
      message={CARD_OFFLINE_MESSAGE}
    />
  );

export default CardConnectionNotice;
