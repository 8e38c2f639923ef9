/** Each emulator's `host:port`, and the folder that holds the stand-ins' blobs and mail. */
export interface EmulatorAddresses {
  auth: string;
  firestore: string;
  functions: string;
  folder: string;
}

/** Points this process's Admin SDK at the emulators. */
export function aimAdminSdk({ auth, firestore }: EmulatorAddresses): void {
  process.env.FIRESTORE_EMULATOR_HOST = firestore;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = auth;
  process.env.METADATA_SERVER_DETECTION = 'none';
}
