import {
  countInStretches,
  holdingsOf,
  nextPortion,
  pathThrough,
  startOfPath,
  type HifzProgress,
  type OtherMaterial,
  type RecitalKind,
  type Stretch,
} from '@rehal/domain';
import { useMemo, useState } from 'react';
import { useSchool } from '../../../context/school';
import { getHoldings } from '../../../services/memorization/holdings';

/** The entry's portion. It is recomputed from `progress` until the teacher edits it or `freezePortion` is called. */
export function usePortion(
  progress: HifzProgress,
  material: OtherMaterial | null,
  kind: RecitalKind,
  storedPortion?: Stretch[],
) {
  const { juz_division } = useSchool();
  const holdings = useMemo(
    () => (material ? holdingsOf(progress, material) : getHoldings(progress)),
    [progress, material],
  );
  const createSelection = (portion: Stretch[]) => ({
    path: pathThrough(portion, holdings, kind),
    count: countInStretches(portion),
  });
  const [selection, setSelection] = useState(() => storedPortion && createSelection(storedPortion));
  const [version, setVersion] = useState(0);
  const { path, count } = selection ?? createSelection(nextPortion(holdings, kind, juz_division));
  return {
    path,
    count,
    portion: startOfPath(path, count),
    /** Incremented whenever `path` is replaced. */
    version,
    moveEnd: (length: number) => setSelection({ path, count: length }),
    freezePortion: () => setSelection({ path, count }),
    /** Without `portion`, resets to the suggested portion. */
    replacePortion(portion?: Stretch[]) {
      setSelection(portion && createSelection(portion));
      setVersion(version + 1);
    },
  };
}
