import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { ListCard, MenuSheet, Notice, SectionHeading } from '../../../Control';
import { isPaymentSucceeded } from '../../../Core/invoiceRules';
import { canReversePayment, formatPayment } from '../../../Core/paymentRules';
import { useMoney } from '../../../Hooks/useMoney';
import { useTimeZone, useToday } from '../../../Hooks/useToday';
import {
  reversePayment,
  shareReceipt,
} from '../../../Redux/Invoices/paymentThunks';
import {
  selectCurrentMember,
  selectIsManager,
} from '../../../Redux/Records/recordSelectors';
import CardRefundSheet from '../../CardPayment/CardRefundSheet';
import ReasonSheet from '../../Documents/ReasonSheet';
import { useAction } from '../../../Hooks/useAction';
import PaymentRow from '../Items/PaymentRow';

const listReversalReasons = ({ method }) => [
  'Entered by mistake',
  method === 'check' ? 'Check bounced' : 'Money returned',
];

const PaymentsSection = ({ invoice }) => {
  const dispatch = useDispatch();
  const runAction = useAction();
  const { organisation } = useMoney();
  const viewer = {
    memberId: useSelector(selectCurrentMember).id,
    isManager: useSelector(selectIsManager),
    today: useToday(),
    timeZone: useTimeZone(),
  };
  const [menuPayment, setMenuPayment] = useState(null);
  const [reversedPayment, setReversedPayment] = useState(null);
  const [refundedPayment, setRefundedPayment] = useState(null);
  if (invoice.payments.length === 0) {
    return null;
  }

  const listMenuItems = payment => [
    {
      icon: 'share-variant-outline',
      label: 'Share receipt',
      onPress: () => runAction(shareReceipt(invoice.id, payment)),
    },
    canReversePayment(payment, viewer) && {
      icon: 'undo-variant',
      label: 'Reverse payment',
      destructive: true,
      onPress: () => setReversedPayment(payment),
    },
    viewer.isManager &&
      payment.method === 'card_present' && {
        icon: 'credit-card-refund-outline',
        label: 'Refund card payment',
        destructive: true,
        onPress: () => setRefundedPayment(payment),
      },
  ];

  return (
    <>
      <SectionHeading title="Payments" />
      <ListCard>
        {invoice.payments.map(payment => (
          <PaymentRow
            key={payment.id}
            payment={payment}
            onPress={
              isPaymentSucceeded(payment)
                ? () => setMenuPayment(payment)
                : undefined
            }
          />
        ))}
      </ListCard>
      {invoice.payments.some(payment => payment.refundStatus === 'refused') && (
        <Notice
          tone="danger"
          message="The card processor refused the refund. Contact your payment provider."
        />
      )}
      {menuPayment && (
        <MenuSheet
          title={formatPayment(menuPayment, organisation)}
          items={listMenuItems(menuPayment)}
          onClose={() => setMenuPayment(null)}
        />
      )}
      {reversedPayment && (
        <ReasonSheet
          title="Reverse payment"
          subtitle={formatPayment(reversedPayment, organisation)}
          hint="It stays in the history, and the amount is due again."
          usualReasons={listReversalReasons(reversedPayment)}
          submitLabel="Reverse payment"
          onSave={reason => dispatch(reversePayment(reversedPayment, reason))}
          onClose={() => setReversedPayment(null)}
        />
      )}
      {refundedPayment && (
        <CardRefundSheet
          payment={refundedPayment}
          onClose={() => setRefundedPayment(null)}
        />
      )}
    </>
  );
};

export default PaymentsSection;
