import type { DeviceLocation } from '@/ports/device';

const RECENT_FIX: PositionOptions = { maximumAge: 60_000 };

export const webLocation: DeviceLocation = {
  async permission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? 'undetermined' : state;
  },

  // A browser asks only when a page wants a position. The timeout starts after the user answers.
  requestPermission: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
        { ...RECENT_FIX, timeout: 2000 },
      );
    }),

  exactPosition: () =>
    new Promise((resolve, reject) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        (error) => reject(new Error(error.message)),
        RECENT_FIX,
      );
    }),
};
