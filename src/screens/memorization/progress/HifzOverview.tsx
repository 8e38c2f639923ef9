import { countInStretches, hifzMapOf, holdingsOf, type HifzProgress, type Student } from '@rehal/domain';
import { memo, useState } from 'react';
import { Card, Deferred, Group, Meter } from '../../../components';
import { useSchool, useToday } from '../../../context/school';
import { useWords } from '../../../hooks/useWords';
import { getHoldings } from '../../../services/memorization/holdings';
import { useOtherMaterials } from '../../../services/memorization/plans';
import { JuzMap } from './JuzMap';
import { JuzSheet } from './JuzSheet';
import { PaceCard } from './PaceCard';
import { TotalsCard } from './TotalsCard';
import { WeeksChart } from './WeeksChart';

function OtherMaterialMeters({ progress }: { progress: HifzProgress }) {
  const { t } = useWords('memorization');
  const begun = useOtherMaterials().data?.filter(({ id }) => id in progress.summary.books) ?? [];
  if (begun.length === 0) return null;
  return (
    <Group label={t('materials.title')}>
      <Card>
        {begun.map((material) => (
          <Meter
            key={material.id}
            label={material.name}
            done={countInStretches(holdingsOf(progress, material).known)}
            total={material.item_count}
          />
        ))}
      </Card>
    </Group>
  );
}

interface Props {
  student: Student;
  progress: HifzProgress;
  mayCertify: boolean;
}

export const HifzOverview = memo(function HifzOverview({ student, progress, mayCertify }: Props) {
  const { t, show } = useWords('memorization');
  const school = useSchool();
  const today = useToday();
  const [openJuz, setOpenJuz] = useState<number | null>(null);
  const holdings = getHoldings(progress);
  const partOf = hifzMapOf(holdings, today);
  return (
    <>
      <TotalsCard holdings={holdings} isInCircle={student.active && progress.circle_id !== null} />
      <Group label={t('map.title')}>
        <JuzMap partOf={partOf} onOpen={setOpenJuz} />
      </Group>
      <Group label={show.term(school)}>
        <PaceCard student={student} progress={progress} />
      </Group>
      <Deferred>
        <Group label={t('weeks.title')}>
          <WeeksChart holdings={holdings} today={today} />
        </Group>
        <OtherMaterialMeters progress={progress} />
      </Deferred>
      <Group label={t('log.title')} />
      {openJuz !== null && (
        <JuzSheet
          juz={openJuz}
          partOf={partOf}
          certifies={mayCertify ? student.id : undefined}
          onClose={() => setOpenJuz(null)}
        />
      )}
    </>
  );
});
