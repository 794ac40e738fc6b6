import { object, string } from 'yup';

export const MIN_PASSWORD_LENGTH = 8;

/** Spaces, and the zero-width and direction marks that come with pasted text. */
const INVISIBLE_CHARACTERS = /[\s\u200B-\u200F\u202A-\u202E]/g;

const emailSchema = string()
  .transform((email: string) => email.replace(INVISIBLE_CHARACTERS, '').toLowerCase())
  .required('Enter your e-mail address.')
  .matches(/^[^@,]+@[^@,.]+(\.[^@,.]+)+$/, {
    message: 'Enter a full e-mail address, such as name@example.com.',
    excludeEmptyString: true,
  });

export const emailFormSchema = object({ email: emailSchema });

export const passwordFormSchema = object({ password: string().required('Enter your password.') });

export const signInSchema = emailFormSchema.concat(passwordFormSchema);

export const signUpSchema = emailFormSchema.shape({
  password: string()
    .required('Choose a password.')
    .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
});
