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

/** The suggested portion, which follows fresher data until the teacher changes it. */
export function usePortion(
  progress: HifzProgress,
  material: OtherMaterial | null,
  kind: RecitalKind,
  stored?: Stretch[],
) {
  const { juz_division } = useSchool();
  const holdings = useMemo(() => holdingsOf(progress, material), [progress, material]);
  const around = (portion: Stretch[]) => ({
    path: pathThrough(portion, holdings, kind),
    count: countInStretches(portion),
  });
  const [chosen, setChosen] = useState(() => stored && around(stored));
  const [version, setVersion] = useState(0);
  const { path, count } = chosen ?? around(nextPortion(holdings, kind, juz_division));
  return {
    path,
    count,
    portion: startOfPath(path, count),
    /** Changes whenever the path is replaced. */
    version,
    moveEnd: (length: number) => setChosen({ path, count: length }),
    /** With no portion, goes back to the suggestion. */
    replace(portion?: Stretch[]) {
      setChosen(portion && around(portion));
      setVersion(version + 1);
    },
  };
}
