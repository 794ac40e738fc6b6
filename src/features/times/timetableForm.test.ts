import { DEFAULT_SETTINGS } from '../settings/settingsSchema';
import { buildInitialValues, convertToTimetable } from './timetableForm';

test.each(['havanMinutesBeforeSunrise', 'aiwisruthremMinutesAfterSunset'])(
  '%s accepts Gujarati digits',
  fieldName => {
    const values = {
      ...buildInitialValues(DEFAULT_SETTINGS, '2024-08-15'),
      kind: 'agiary',
      [fieldName]: '૩૬',
    };

    expect(convertToTimetable(values, DEFAULT_SETTINGS).agiaryTimes[fieldName]).toBe(36);
  },
);
