import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import {
  formatMoney,
  formatMoneyInput,
  formatWholeMoney,
  getCurrencySymbol,
  parseMoney,
} from '../Core/money';
import { selectOrganisation } from '../Redux/Records/recordSelectors';

/** Returns the functions of Core/money bound to the organisation's currency, and the organisation. */
export const useMoney = () => {
  const organisation = useSelector(selectOrganisation);
  return useMemo(
    () => ({
      organisation,
      formatMoney: cents => formatMoney(cents, organisation),
      formatWholeMoney: cents => formatWholeMoney(cents, organisation),
      formatMoneyInput: cents => formatMoneyInput(cents, organisation),
      parseMoney: text => parseMoney(text, organisation),
      getCurrencySymbol: () => getCurrencySymbol(organisation),
    }),
    [organisation],
  );
};
