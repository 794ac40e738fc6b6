import { DEFAULT_SETTINGS } from '../../src/features/settings/settingsSchema';

export const MUMBAI = DEFAULT_SETTINGS.city;
export const LONDON = {
  id: '2643743',
  name: 'London',
  country: 'United Kingdom',
  lat: 51.509,
  lng: -0.126,
  timeZone: 'Europe/London',
};
export const APIA = {
  id: '4035413',
  name: 'Apia',
  country: 'Samoa',
  lat: -13.833,
  lng: -171.767,
  timeZone: 'Pacific/Apia',
};
export const REYKJAVIK = {
  id: '3413829',
  name: 'Reykjavík',
  country: 'Iceland',
  lat: 64.135,
  lng: -21.895,
  timeZone: 'Atlantic/Reykjavik',
};
export const TROMSO = {
  id: '3133895',
  name: 'Tromsø',
  country: 'Norway',
  lat: 69.649,
  lng: 18.955,
  timeZone: 'Europe/Oslo',
};
