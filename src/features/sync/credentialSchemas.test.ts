import { signInSchema, signUpSchema } from './credentialSchemas';

const CREDENTIALS = { email: 'freny@example.com', password: 'sandalwood' };

test.each([
  ['emailRequired', signInSchema, { email: ' ' }],
  ['emailIncomplete', signInSchema, { email: 'freny@example' }],
  ['passwordRequired', signInSchema, { password: undefined }],
  ['newPasswordRequired', signUpSchema, { password: undefined }],
  ['passwordTooShort', signUpSchema, { password: 'divo' }],
])('reports the code %s', (code, schema, fields) => {
  expect(() => schema.validateSync({ ...CREDENTIALS, ...fields })).toThrow(code);
});
