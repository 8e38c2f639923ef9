import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync } from 'expo-image-picker';
import type * as Native from './photoSources';

export const takePhoto: typeof Native.takePhoto = async () =>
  (await launchCameraAsync({ mediaTypes: ['images'] })).assets ?? [];

// A desktop dialog lets any file through. The image picker would throw on a PDF before we could say why it is refused.
export const choosePhotos: typeof Native.choosePhotos = async (most) =>
  (await getDocumentAsync({ type: 'image/*', multiple: most > 1, base64: false })).assets ?? [];

/** A browser keeps nothing across a reload. */
export const photosLeftBehind: typeof Native.photosLeftBehind = () => Promise.resolve([]);
