import * as ImagePicker from 'expo-image-picker';

export interface PickedFile {
  uri: string;
  mimeType?: string;
  size?: number;
}

/** Null when the camera is denied. */
export async function takePhoto(): Promise<PickedFile[] | null> {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return null;
  return (await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] })).assets ?? [];
}

export async function choosePhotos(most: number): Promise<PickedFile[]> {
  const options = { allowsMultipleSelection: most > 1, selectionLimit: most };
  return (await ImagePicker.launchImageLibraryAsync({ mediaTypes: ['images'], ...options })).assets ?? [];
}

/** What the camera gave after Android had killed the app behind it. Often nothing. */
export async function photosLeftBehind(): Promise<PickedFile[]> {
  const pending = await ImagePicker.getPendingResultAsync();
  return pending && 'assets' in pending ? (pending.assets ?? []) : [];
}
