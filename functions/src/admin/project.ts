/** The Firebase project that the settings name. Nothing is guessed, so a missing setting fails before any request. */
export function projectToAdminister(settings: Partial<Record<string, string>>): string {
  const { GOOGLE_CLOUD_PROJECT: projectId, GOOGLE_APPLICATION_CREDENTIALS: keyFile } = settings;
  // With both of the Admin SDK's own emulator settings, nothing goes to Google and no key is needed.
  const needsKey = !settings.FIRESTORE_EMULATOR_HOST || !settings.FIREBASE_AUTH_EMULATOR_HOST;
  const missing = [
    !projectId && "GOOGLE_CLOUD_PROJECT to the Firebase project's id",
    needsKey && !keyFile && "GOOGLE_APPLICATION_CREDENTIALS to the path of a service account's key",
  ].filter(Boolean);
  if (!projectId || missing.length > 0) throw new Error(`Set ${missing.join(', and ')} (see docs/deployment.md).`);
  return projectId;
}
