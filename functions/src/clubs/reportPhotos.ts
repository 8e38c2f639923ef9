import { fullDayText, type ClubMeeting } from '@rehal/domain';
import { chunk, sumBy } from 'es-toolkit';
import type { BlobStore } from '../core/parts';
import { makeRoom, paragraph, pictures, PRINT_COLORS, subheading, type Block } from '../print';

// A semester can hold a hundred photos of 300 KB, and the report must reach a phone in one reply.
const FEW_PHOTOS = 36;
const LARGE = { perRow: 3, pixels: 480 };
const SMALL = { perRow: 5, pixels: 280 };
const MEETINGS_AT_ONCE = 4;
const CAPTION_AND_ROW_HEIGHT = 170;

/** Null for a photo that is lost or damaged, which must not cost the whole report. */
async function thumbnail(blobs: BlobStore, path: string, pixels: number): Promise<Buffer | null> {
  const [{ default: sharp }, bytes] = await Promise.all([import('sharp'), blobs.get(path)]);
  if (!bytes) return null;
  return sharp(bytes)
    .autoOrient()
    .resize(pixels, pixels * 0.75, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 60 })
    .toBuffer()
    .catch(() => null);
}

export async function photoBlocks(blobs: BlobStore, meetings: ClubMeeting[]): Promise<Block[]> {
  const pictured = meetings.filter(({ cancelled, photo_urls }) => !cancelled && photo_urls.length > 0);
  if (pictured.length === 0) return [];
  const { perRow, pixels } = sumBy(pictured, (meeting) => meeting.photo_urls.length) <= FEW_PHOTOS ? LARGE : SMALL;
  const keepTogether: Block = (pdf) => makeRoom(pdf, CAPTION_AND_ROW_HEIGHT);

  async function blocksOf({ date, topic, photo_urls }: ClubMeeting): Promise<Block[]> {
    const photos = (await Promise.all(photo_urls.map((path) => thumbnail(blobs, path, pixels)))).filter(
      (photo) => photo !== null,
    );
    const missing = photo_urls.length - photos.length;
    const caption = `${fullDayText(date)}: ${topic}${missing > 0 ? ` (${missing} foto tidak terbaca)` : ''}`;
    return [keepTogether, paragraph(caption, { size: 9.5, color: PRINT_COLORS.faint }, 4), pictures(photos, perRow)];
  }
  const blocks = [(pdf) => makeRoom(pdf, CAPTION_AND_ROW_HEIGHT + 24), subheading('Dokumentasi')] satisfies Block[];
  for (const some of chunk(pictured, MEETINGS_AT_ONCE)) blocks.push(...(await Promise.all(some.map(blocksOf))).flat());
  return blocks;
}
