/** requestResult is the user's answer while permission is 'undetermined'. */
export const buildLocation = ({
  permission = 'granted',
  requestResult = 'granted',
  position = { lat: 39.7589, lng: -84.1916 },
} = {}) => {
  const location = {
    permission,
    openSettingsCount: 0,
    getPermission: async () => location.permission,
    async requestPermission() {
      if (location.permission === 'undetermined') {
        location.permission = requestResult;
      }
      return location.permission;
    },
    async getPosition() {
      if (location.permission !== 'granted') {
        throw new Error(`Location permission is "${location.permission}".`);
      }
      return position;
    },
    async openSettings() {
      location.openSettingsCount += 1;
    },
  };
  return location;
};
