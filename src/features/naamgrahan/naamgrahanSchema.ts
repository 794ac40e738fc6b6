import { boolean, object, string, type ObjectSchema } from 'yup';
import { NAME_TITLES, type NaamgrahanEntry } from '../../types/naamgrahan';
import { buildTextSchema } from '../validation/textSchema';
import type { ValidationCode } from '../validation/validationCodes';
import { MAX_FIRST_NAME_LENGTH } from './naamgrahanLimits';

const titledNameSchema = object({
  title: string()
    .oneOf(NAME_TITLES)
    .required('nameTitleRequired' satisfies ValidationCode),
  name: buildTextSchema(MAX_FIRST_NAME_LENGTH, 'firstNameTooLong').required(
    'firstNameRequired' satisfies ValidationCode,
  ),
});

export const naamgrahanEntrySchema: ObjectSchema<NaamgrahanEntry> = titledNameSchema.shape({
  id: string().required(),
  isLiving: boolean().required(),
  relative: titledNameSchema.nullable().defined(),
  eventId: string().nullable().defined(),
});
