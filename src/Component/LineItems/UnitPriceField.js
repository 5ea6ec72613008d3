import { AmountField } from '../../Control';
import { validateUnitPrice } from '../../Core/lineItemRules';
import { useMoney } from '../../Hooks/useMoney';

const UnitPriceField = ({ control }) => {
  const { organisation } = useMoney();
  return (
    <AmountField
      control={control}
      name="unitPrice"
      label="Unit price"
      returnKeyType="done"
      rules={{ validate: text => validateUnitPrice(text, organisation) }}
    />
  );
};

export default UnitPriceField;
