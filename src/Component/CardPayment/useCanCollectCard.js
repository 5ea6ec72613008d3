import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { usePlatform } from '../../Context';
import { isCardCollectionAllowed } from '../../Core/cardRules';
import { canTakePayment } from '../../Core/invoiceRules';
import {
  selectCurrentMember,
  selectOrganisation,
  selectServices,
} from '../../Redux/Records/recordSelectors';

const selectIsCardCollectionAllowed = state =>
  isCardCollectionAllowed({
    services: selectServices(state),
    organisation: selectOrganisation(state),
    member: selectCurrentMember(state),
  });

/** Returns true when the invoice has a balance and the business, the member and this phone all allow cards. */
const useCanCollectCard = invoice => {
  const { cardReader } = usePlatform();
  const isAllowed = useSelector(selectIsCardCollectionAllowed);
  const [isSupported, setIsSupported] = useState(false);

  useEffect(() => {
    if (isAllowed) {
      cardReader.isSupported().then(setIsSupported);
    }
  }, [cardReader, isAllowed]);

  return isAllowed && isSupported && canTakePayment(invoice);
};

export default useCanCollectCard;
