import { array, object, string } from 'yup';
import { counterSchema } from '../sync/wireSchemas';
import { buildTextSchema } from '../validation/textSchema';
import type { ValidationCode } from '../validation/validationCodes';
import { MAX_DISPLAY_NAME_LENGTH } from './familyLimits';
import { findInvitationCode } from './invitationCode';

/** The rule for a name, shared by the forms and the server. */
export const displayNameSchema = object({
  displayName: buildTextSchema(MAX_DISPLAY_NAME_LENGTH, 'displayNameTooLong')
    .required('displayNameRequired' satisfies ValidationCode)
    .matches(/\S/, 'displayNameRequired' satisfies ValidationCode),
});

export const codeFormSchema = displayNameSchema.shape({
  code: string()
    .transform(text => findInvitationCode(text) ?? '')
    .required('invitationCodeMalformed' satisfies ValidationCode),
});

export const invitationResponseSchema = object({
  code: string().required(),
  expiresAt: string().required().datetime(),
});

export const listOwnerSchema = object({ ownerId: string().required(), ownerName: string().required() });

export const followerSchema = object({
  followerId: string().required(),
  displayName: string().required(),
  email: string().defined(),
});

/** Each event is validated separately, so that an unreadable one blocks no other. */
export const sharesResponseSchema = object({
  calendars: array(listOwnerSchema.shape({ revision: counterSchema, events: array() })).required(),
  followers: array(followerSchema).required(),
});
