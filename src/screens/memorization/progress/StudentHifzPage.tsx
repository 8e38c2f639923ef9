import { isRecital, type Recital, type RecitalLog } from '@rehal/domain';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { Button, dotted, Line, RoundButton } from '../../../components';
import { useSession } from '../../../context/session';
import { useWords } from '../../../hooks/useWords';
import { useParams } from '../../../navigation/types';
import { useOwnCircles } from '../../../services/memorization/circles';
import { useOtherMaterials } from '../../../services/memorization/plans';
import { useHifzProgress } from '../../../services/memorization/progress';
import { useStudent } from '../../../services/school/directory';
import { together } from '../../../utils/loadable';
import { RecitalSheet } from '../entry/RecitalSheet';
import { useConfirmedRemoval } from '../entry/useConfirmedRemoval';
import { HifzPage } from './HifzPage';
import { PlanSheet } from './PlanSheet';
import { SemesterReportSheet } from './SemesterReportSheet';

export function StudentHifzPage() {
  const { t } = useWords('memorization');
  const { id } = useParams<'StudentMemorization'>();
  const { account } = useSession();
  const student = useStudent(id);
  const subject = together({ student, progress: useHifzProgress(id), materials: useOtherMaterials() }).data;
  const ownCircle = useOwnCircles().data?.find((circle) => circle.student_ids.includes(id));
  const [sheet, setSheet] = useState<'entry' | 'plan' | 'report' | Recital | null>(null);
  const isStaff = account.roles.includes('staff');
  const mayListen = isStaff || Boolean(ownCircle);
  const open = subject && { ...subject, onClose: () => setSheet(null) };
  const removeAfterAsking = useConfirmedRemoval();

  const pressOf = (log: RecitalLog) =>
    isStaff || log.teacher_id === account.id
      ? () => (isRecital(log) ? setSheet(log) : removeAfterAsking(log))
      : undefined;

  return (
    <>
      <HifzPage
        title={student.data?.name ?? t('title')}
        subtitle={dotted(
          student.data?.class_name,
          subject?.progress.circle_id === null ? t('circle.without') : ownCircle?.name,
        )}
        studentId={id}
        student={student}
        mayCertify={mayListen}
        pressOf={pressOf}
        footer={
          subject &&
          mayListen && (
            <Line>
              <Button
                size="share"
                icon={Plus}
                label={t('student.addEntry')}
                needsNetwork
                onPress={() => setSheet('entry')}
              />
              <RoundButton
                icon={SlidersHorizontal}
                label={t('plan.title')}
                needsNetwork
                onPress={() => setSheet('plan')}
              />
              <RoundButton icon={Printer} label={t('student.report')} needsNetwork onPress={() => setSheet('report')} />
            </Line>
          )
        }
      />
      {open && sheet === 'entry' && <RecitalSheet {...open} />}
      {open && sheet === 'plan' && <PlanSheet {...open} />}
      {open && sheet === 'report' && <SemesterReportSheet {...open} />}
      {open && sheet && typeof sheet === 'object' && <RecitalSheet {...open} stored={sheet} />}
    </>
  );
}
