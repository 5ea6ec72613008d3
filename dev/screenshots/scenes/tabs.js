export default ['Today', 'Schedule', 'Clients', 'Invoices', 'More'].map(
  tab => ({
    name: tab.toLowerCase(),
    member: 'owner',
    arrange: ({ device }) => device.openTab(tab),
  }),
);
