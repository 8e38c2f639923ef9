import type { Block } from './blocks';
import type { Pdf } from './text';

/** In points: a legend and at least one table row, or two lines of a letter. */
const MIN_PRECEDING_HEIGHT = 60;

/** Content below `y` on page `pageIndex` moves to the next page. */
export interface PageBreak {
  pageIndex: number;
  y: number;
}

const getPageIndex = (pdf: Pdf) => pdf.bufferedPageRange().count - 1;

/**
 * Draws `blocks`. If a `keepsWithPrevious` block has too little content above it on its page,
 * returns the page break that a second pass needs as `forcedBreak`.
 */
export function drawBlocks(pdf: Pdf, blocks: Block[], forcedBreak?: PageBreak): PageBreak | undefined {
  function applyForcedBreak() {
    if (getPageIndex(pdf) === forcedBreak?.pageIndex) pdf.page.margins.bottom = pdf.page.height - forcedBreak.y;
  }
  applyForcedBreak();
  pdf.on('pageAdded', applyForcedBreak);

  let neededBreak: PageBreak | undefined;
  for (const block of blocks) {
    const { y, page } = pdf;
    const pageIndex = getPageIndex(pdf);
    block(pdf);
    if (!block.keepsWithPrevious) continue;
    if (pdf.page !== page) {
      neededBreak = { pageIndex, y: y - MIN_PRECEDING_HEIGHT };
    } else if (pageIndex > 0 && y - page.margins.top < MIN_PRECEDING_HEIGHT) {
      neededBreak = { pageIndex: pageIndex - 1, y: page.height - page.margins.bottom - MIN_PRECEDING_HEIGHT };
    }
  }
  return neededBreak;
}
