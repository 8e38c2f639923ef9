import {
  checkFile,
  FILE_EXTENSIONS,
  mediaPathOf,
  PHOTO_LONG_SIDE,
  Problem,
  type MediaAddress,
  type Mime,
} from '@rehal/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { newId } from '../../utils/newId';
import { readBytes } from './device';
import { keepFile } from './kept';
import { choosePhotos, takePhoto, type PickedFile } from './photoSources';

export type FileSource = 'camera' | 'gallery' | 'document';
type Owner = Omit<MediaAddress, 'file'>;

/** Always encoded anew: iPhones give HEIC, and cameras put the location inside. */
async function shrink(uri: string, mime: Mime): Promise<string> {
  const editor = ImageManipulator.manipulate(uri);
  const original = await editor.renderAsync();
  const scale = PHOTO_LONG_SIDE / Math.max(original.width, original.height);
  const size = { width: Math.round(original.width * scale), height: Math.round(original.height * scale) };
  const image = scale < 1 ? await editor.resize(size).renderAsync() : original;
  const saved = await image.saveAsync({
    format: mime === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: 0.7,
  });
  // A camera's bitmap is tens of megabytes, too much to leave to the collector on a cheap phone.
  for (const held of new Set([editor, original, image])) held.release();
  return saved.uri;
}

function typeToKeep({ collection }: Owner, { mimeType }: PickedFile): Mime {
  // As a JPEG, a logo's clear ground would turn black.
  const isLogo = collection === 'school' && mimeType === 'image/png';
  return isLogo || mimeType === 'application/pdf' ? mimeType : 'image/jpeg';
}

/** Checks a picked file, keeps it on the device, and gives the media path that it will be uploaded to. */
export async function keepPicked(owner: Owner, picked: PickedFile): Promise<string> {
  const mime = typeToKeep(owner, picked);
  const isPhoto = mime !== 'application/pdf';
  if (!isPhoto) checkFile(owner.collection, mime, picked.size ?? 0);
  const uri = isPhoto ? await shrink(picked.uri, mime).catch(() => null) : picked.uri;
  const bytes = uri ? await readBytes(uri) : new Uint8Array();
  checkFile(owner.collection, uri ? mime : undefined, bytes.length);

  const path = mediaPathOf({ ...owner, file: `${newId()}.${FILE_EXTENSIONS[mime]}` });
  await keepFile(path, bytes);
  return path;
}

/** Empty when the user backs out. */
export async function pickFrom(source: FileSource, most: number): Promise<PickedFile[]> {
  if (source === 'gallery') return choosePhotos(most);
  if (source === 'document')
    return (
      (await getDocumentAsync({ type: Object.keys(FILE_EXTENSIONS), multiple: most > 1, base64: false })).assets ?? []
    );
  const taken = await takePhoto();
  if (!taken) throw new Problem('camera-denied');
  return taken;
}
