const buildScene = (name, member, ...buttonNames) => ({
  name,
  member,
  arrange: async ({ device }) => {
    await device.openTab('More');
    for (const buttonName of ['Settings', ...buttonNames]) {
      await device.tap(buttonName);
    }
  },
});

export default [
  buildScene('owner', 'owner'),
  buildScene('technician', 'technician'),
  buildScene('tax-rate', 'owner', 'Default tax rate'),
  buildScene('service-types', 'owner', 'Service types'),
];
