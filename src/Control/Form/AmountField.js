import { useMoney } from '../../Hooks/useMoney';
import TextField from './TextField';

/** A TextField for an amount. Its value is the typed text: fill it with formatMoneyInput and read it with parseMoney. */
const AmountField = fieldProps => {
  const { organisation, getCurrencySymbol, formatMoneyInput } = useMoney();
  return (
    <TextField
      prefix={getCurrencySymbol()}
      placeholder={formatMoneyInput(0)}
      inputMode={organisation.currencyDigits > 0 ? 'decimal' : 'numeric'}
      selectTextOnFocus
      {...fieldProps}
    />
  );
};

export default AmountField;
