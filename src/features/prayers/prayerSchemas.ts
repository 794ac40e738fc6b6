import { boolean, object, string, type ObjectSchema } from 'yup';
import {
  OCCASION_IDS,
  type DailyPrayerChoice,
  type FavouritePrayer,
  type OwnPrayer,
} from '../../types/prayer';
import { GAH_IDS } from '../../types/times';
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

export const favouritePrayerSchema: ObjectSchema<FavouritePrayer> = object({
  id: string().required(),
  prayerId: string().required(),
});

export const dailyPrayerChoiceSchema: ObjectSchema<DailyPrayerChoice> = object({
  id: string().required(),
  gahId: string().oneOf(GAH_IDS).required(),
  prayerId: string().required(),
  isIncluded: boolean().required(),
});
