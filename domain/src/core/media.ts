import { Problem } from './problem';

export const MEGABYTE = 1024 * 1024;
export const PHOTO_LONG_SIDE = 1600;

export const FILE_EXTENSIONS = { 'image/jpeg': 'jpg', 'image/png': 'png', 'application/pdf': 'pdf' } as const;
export type Mime = keyof typeof FILE_EXTENSIONS;

interface FileLimit {
  megabytes: number;
  allowsPdf: boolean;
}
const PHOTO: FileLimit = { megabytes: 10, allowsPdf: false };
const ATTACHMENT: FileLimit = { megabytes: 10, allowsPdf: true };

/** The collections whose records name files, and what each accepts. */
const FILE_LIMITS = {
  agenda_entries: PHOTO,
  announcements: ATTACHMENT,
  assignments: ATTACHMENT,
  club_achievements: ATTACHMENT,
  club_meetings: PHOTO,
  clubs: PHOTO,
  documents: ATTACHMENT,
  payment_proofs: { megabytes: 5, allowsPdf: false },
  school: PHOTO,
  students: PHOTO,
  submissions: ATTACHMENT,
} satisfies Record<string, FileLimit>;

export type MediaCollection = keyof typeof FILE_LIMITS;
export const MEDIA_COLLECTIONS = Object.keys(FILE_LIMITS) as MediaCollection[];

export const allowsPdf = (collection: MediaCollection): boolean => FILE_LIMITS[collection].allowsPdf;

export interface MediaAddress {
  collection: MediaCollection;
  record: string;
  uploader: string;
  file: string;
}

export const mediaPathOf = ({ collection, record, uploader, file }: MediaAddress): string =>
  [collection, record, uploader, file].join('/');

export function parseMediaPath(path: string): MediaAddress | null {
  const [, folder, record, uploader, file] =
    /^(\w+)\/([A-Za-z0-9][\w-]{0,199})\/([\w-]{1,128})\/([\w-]{1,120}\.(?:jpg|png|pdf))$/.exec(path) ?? [];
  const collection = MEDIA_COLLECTIONS.find((name) => name === folder);
  return collection && record && uploader && file ? { collection, record, uploader, file } : null;
}

export const mimeOfName = (name: string): Mime =>
  name.endsWith('.pdf') ? 'application/pdf' : name.endsWith('.png') ? 'image/png' : 'image/jpeg';

/** Checked by the app before it sends, and by the server on the real bytes. */
export function checkFile(collection: MediaCollection, mime: string | undefined, bytes: number): void {
  const { megabytes, allowsPdf } = FILE_LIMITS[collection];
  if (mime === 'application/pdf' && !allowsPdf) throw new Problem('photo-is-pdf', { megabytes });
  if (!mime || !(mime in FILE_EXTENSIONS)) throw new Problem(allowsPdf ? 'file-type' : 'photo-type', { megabytes });
  if (bytes > megabytes * MEGABYTE) throw new Problem('file-too-large', { megabytes });
}

/** A report that a command makes on request. */
export interface GeneratedFile {
  name: string;
  mime: string;
  base64: string;
}
