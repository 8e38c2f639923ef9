import { daySerial, packDated, stampDated, unpackDated } from './datedStretches';
import { packLatest } from './latestLog';
import { isRecital, portionOfRecital, recitalBook } from './logs';
import type { HifzProgress, RecitalKind, RecitalLayers, RecitalLog, RecitalSummary } from './records';
import { stretchesOutside } from './stretches';

type Layer = keyof RecitalLayers;

const LAYER_RULES: Record<Layer, { kinds: RecitalKind[]; keep: 'first' | 'last' }> = {
  learned: { kinds: ['ziyadah', 'tasmi'], keep: 'first' },
  revised: { kinds: ['ziyadah', 'murojaah', 'tasmi'], keep: 'last' },
  tested: { kinds: ['tasmi'], keep: 'last' },
};

const eachLayer = (make: (layer: Layer) => string): RecitalLayers => ({
  learned: make('learned'),
  revised: make('revised'),
  tested: make('tested'),
});

export const blankHifzProgress = (studentId: string): HifzProgress => ({
  id: studentId,
  student_id: studentId,
  circle_id: null,
  order: 'backward',
  opening: '',
  own_targets: {},
  summary: { books: {}, latest: {} },
});

/** Counts logs in. Their order does not matter, and neither does counting one twice. */
export function summaryWith(summary: RecitalSummary, logs: readonly RecitalLog[]): RecitalSummary {
  const latest = { ...summary.latest };
  for (const log of logs) {
    const packed = packLatest(log);
    if (packed > (latest[log.track] ?? '')) latest[log.track] = packed;
  }

  const books = { ...summary.books };
  const passed = logs.filter(isRecital).filter((log) => log.grade !== 'repeat');
  for (const book of new Set(passed.map((log) => recitalBook(log.material_id)))) {
    books[book] = eachLayer((layer) => {
      const { kinds, keep } = LAYER_RULES[layer];
      let dated = unpackDated(summary.books[book]?.[layer]);
      for (const log of passed)
        if (recitalBook(log.material_id) === book && kinds.includes(log.kind))
          dated = stampDated(dated, portionOfRecital(log), daySerial(log.date), keep);
      return packDated(dated);
    });
  }
  return { books, latest };
}

/**
 * Blanks whatever a log may have contributed to. To finish removing it, count in again the remaining logs that
 * overlap it, and the latest one of its track.
 */
export function summaryBlanking(summary: RecitalSummary, log: RecitalLog): RecitalSummary {
  const [books, latest] = [{ ...summary.books }, { ...summary.latest }];
  delete latest[log.track];
  if (isRecital(log)) {
    const book = recitalBook(log.material_id);
    const left = eachLayer((layer) =>
      packDated(stretchesOutside(unpackDated(books[book]?.[layer]), portionOfRecital(log))),
    );
    if (left.revised) books[book] = left;
    else delete books[book];
  }
  return { books, latest };
}
