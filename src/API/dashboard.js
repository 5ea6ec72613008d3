/** @returns {Promise<import('./schema').components['schemas']['Dashboard']>} */
export const fetchDashboard = (api, range) =>
  api.GET('/dashboard', { params: { query: { range } } });
