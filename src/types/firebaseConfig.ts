export type FirebaseConfig = {
  apiKey: string;
  projectId: string;
  /** The URL under which the Cloud Functions are served by name. */
  functionsUrl: string;
  authEmulatorUrl?: string;
};
