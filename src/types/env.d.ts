/** The variables of `.env`, provided by react-native-dotenv. */
declare module '@env' {
  export const FIREBASE_API_KEY: string | undefined;
  export const FIREBASE_PROJECT_ID: string | undefined;
  export const FIREBASE_FUNCTIONS_URL: string | undefined;
  export const PRIVACY_SITE_URL: string | undefined;
  export const PRIVACY_CONTACT_EMAIL: string | undefined;
}
