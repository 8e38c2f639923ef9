import { fullDayText, type ClubMeeting } from '@rehal/domain';
import { chunk } from 'es-toolkit';
import type { BlobStore } from '../core/parts';
import { keepRoom, paragraph, pictures, PRINT_COLORS, shrinkForPrint, subheading, type Block } from '../print';

// A semester can hold a hundred photos, too many to keep in memory at full size.
const MEETINGS_AT_ONCE = 4;
const CAPTION_AND_ROW_HEIGHT = 150;
const SUBHEADING_HEIGHT = 24;

async function meetingPhotos(blobs: BlobStore, { date, topic, photo_urls }: ClubMeeting): Promise<Block[]> {
  const shrunk = await Promise.all(photo_urls.map(async (path) => shrinkForPrint(await blobs.get(path))));
  const photos = shrunk.filter((photo) => photo !== null);
  const missing = shrunk.length - photos.length;
  const caption = `${fullDayText(date)}: ${topic}${missing > 0 ? ` (${missing} foto tidak terbaca)` : ''}`;
  return [
    keepRoom(CAPTION_AND_ROW_HEIGHT),
    paragraph(caption, { size: 9.5, color: PRINT_COLORS.faint }, 4),
    pictures(photos),
  ];
}

export async function photoBlocks(blobs: BlobStore, meetings: ClubMeeting[]): Promise<Block[]> {
  const pictured = meetings.filter(({ cancelled, photo_urls }) => !cancelled && photo_urls.length > 0);
  if (pictured.length === 0) return [];
  const blocks = [keepRoom(SUBHEADING_HEIGHT + CAPTION_AND_ROW_HEIGHT), subheading('Lampiran: dokumentasi')];
  for (const some of chunk(pictured, MEETINGS_AT_ONCE))
    blocks.push(...(await Promise.all(some.map((meeting) => meetingPhotos(blobs, meeting)))).flat());
  return blocks;
}
