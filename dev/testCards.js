/** The paymentCardData values that the fake reader sends and the gateway simulator understands. */
export const TEST_CARDS = {
  approve: 'test-card-approve',
  decline: 'test-card-decline',
  timeout: 'test-card-timeout',
  late: 'test-card-late',
};
