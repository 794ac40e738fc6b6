import { boolean, object, string, type ObjectSchema } from 'yup';
import { OCCASION_IDS, type DailyPrayerChoice, type OwnPrayer } from '../../types/prayer';
import { MAX_TITLE_LENGTH } from '../events/eventLimits';
import { buildTextSchema } from '../validation/textSchema';
import type { ValidationCode } from '../validation/validationCodes';
import { MAX_PRAYER_TEXT_LENGTH } from './ownPrayerLimits';

export const ownPrayerSchema: ObjectSchema<OwnPrayer> = object({
  id: string().required(),
  title: buildTextSchema(MAX_TITLE_LENGTH, 'titleTooLong')
    .trim()
    .required('titleRequired' satisfies ValidationCode),
  text: buildTextSchema(MAX_PRAYER_TEXT_LENGTH, 'prayerTextTooLong')
    .trim()
    .required('prayerTextRequired' satisfies ValidationCode),
  occasionId: string().oneOf(OCCASION_IDS).nullable().defined(),
  replacedPrayerId: string().nullable().defined(),
});

export const favouritePrayerSchema = object({ id: string().required() });

export const dailyPrayerChoiceSchema: ObjectSchema<DailyPrayerChoice> = object({
  id: string().required(),
  isIncluded: boolean().required(),
});
