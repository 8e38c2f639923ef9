export interface AppSettings {
  apiKey: string;
  projectId: string;
  /** The address under which the Cloud Functions answer. */
  functionsUrl: string;
}

function required(name: string, value: string | undefined): string {
  if (!value) throw new Error(`Rehal was built without ${name}. Set it in .env and build again.`);
  return value;
}

export function readAppSettings(): AppSettings {
  // Expo fills these in at build time, and only where they are spelled out in full.
  const apiKey = required('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY);
  const projectId = required('EXPO_PUBLIC_FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID);
  const region = process.env.EXPO_PUBLIC_FUNCTIONS_REGION || 'asia-southeast2';
  return { apiKey, projectId, functionsUrl: `https://${region}-${projectId}.cloudfunctions.net` };
}
