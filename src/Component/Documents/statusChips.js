const SHARED_STATUS_CHIPS = {
  draft: { label: 'Draft', icon: 'pencil-outline', tone: 'neutral' },
  sent: { label: 'Sent', icon: 'send', tone: 'info' },
};

/** StatusChip props by display status. */
export const INVOICE_STATUS_CHIPS = {
  ...SHARED_STATUS_CHIPS,
  partially_paid: {
    label: 'Partially paid',
    icon: 'circle-half-full',
    tone: 'warning',
  },
  paid: { label: 'Paid', icon: 'check-circle', tone: 'success' },
  overdue: { label: 'Overdue', icon: 'alert-circle', tone: 'danger' },
  void: { label: 'Void', icon: 'cancel', tone: 'neutral' },
};

export const ESTIMATE_STATUS_CHIPS = {
  ...SHARED_STATUS_CHIPS,
  approved: { label: 'Approved', icon: 'check-decagram', tone: 'success' },
  declined: { label: 'Declined', icon: 'close-circle', tone: 'danger' },
  expired: { label: 'Expired', icon: 'clock-alert-outline', tone: 'warning' },
};
