import { openSheet } from './openSheet';

const getPosition = () =>
  new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      reject,
      { maximumAge: 30_000, timeout: 15_000 },
    );
  });

export const location = {
  getPosition,

  async getPermission() {
    const { state } = await navigator.permissions.query({
      name: 'geolocation',
    });
    return state === 'prompt' ? 'undetermined' : state;
  },

  // A browser asks for permission only when a page requests a position.
  requestPermission: () =>
    getPosition().then(
      () => 'granted',
      error => (error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
    ),

  async openSettings() {
    await openSheet({
      title: 'Phone settings',
      content: <p>In the preview, allow location in the site settings.</p>,
      buttons: ['Close'],
    });
  },
};
