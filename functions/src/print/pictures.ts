const PRINTED_SIDE = 480;

/** A small JPEG, so that a report stays light on a weak signal. Null for a damaged picture, which pdfkit cannot survive. */
export async function shrinkForPrint(bytes: Uint8Array | null): Promise<Uint8Array | null> {
  if (!bytes) return null;
  const { default: sharp } = await import('sharp');
  return sharp(bytes)
    .rotate()
    .resize(PRINTED_SIDE, PRINTED_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 75 })
    .toBuffer()
    .catch(() => null);
}
