import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import type { LocationResult, LocationService } from '../location';

const POSITION_OPTIONS = {
  enableHighAccuracy: false,
  // On iOS the timeout also runs while the user reads the permission prompt.
  timeout: Platform.OS === 'ios' ? 60_000 : 15_000,
  maximumAge: 600_000,
};

function readPosition(): Promise<LocationResult> {
  Geolocation.setRNConfiguration({
    // The library's own request on Android includes precise location, which Divo does not declare.
    skipPermissionRequests: Platform.OS === 'android',
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ status: 'found', coordinates: { lat: coords.latitude, lng: coords.longitude } }),
      error => resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      POSITION_OPTIONS,
    );
  });
}

export const deviceLocation: LocationService = {
  async requestLocation() {
    if (Platform.OS === 'android') {
      const permission = await PermissionsAndroid.request('android.permission.ACCESS_COARSE_LOCATION');
      if (permission !== 'granted') {
        return { status: 'denied' };
      }
    }
    return readPosition();
  },
};
