import { object, string } from 'yup';
import type { ValidationCode } from '../validation/validationCodes';

export const MIN_PASSWORD_LENGTH = 8;

/** Spaces, and the zero-width and direction marks that come with pasted text. */
const INVISIBLE_CHARACTERS = /[\s\u200B-\u200F\u202A-\u202E]/g;

const emailSchema = string()
  .transform((email: string) => email.replace(INVISIBLE_CHARACTERS, '').toLowerCase())
  .required('emailRequired' satisfies ValidationCode)
  .matches(/^[^@,]+@[^@,.]+(\.[^@,.]+)+$/, {
    message: 'emailIncomplete' satisfies ValidationCode,
    excludeEmptyString: true,
  });

export const emailFormSchema = object({ email: emailSchema });

export const passwordFormSchema = object({
  password: string().required('passwordRequired' satisfies ValidationCode),
});

export const signInSchema = emailFormSchema.concat(passwordFormSchema);

export const signUpSchema = emailFormSchema.shape({
  password: string()
    .required('newPasswordRequired' satisfies ValidationCode)
    .min(MIN_PASSWORD_LENGTH, 'passwordTooShort' satisfies ValidationCode),
});
