import { termOf, type Student } from '@rehal/domain';
import { useState } from 'react';
import { Button, Sheet, TermStepper, Text, toast } from '../../../components';
import { useSchool } from '../../../context/school';
import { useWords } from '../../../hooks/useWords';
import { useHifzDocument } from '../../../services/memorization/progress';

export function SemesterReportSheet({ student, onClose }: { student: Student; onClose: () => void }) {
  const { t } = useWords('memorization');
  const [term, setTerm] = useState(termOf(useSchool()));
  const report = useHifzDocument('issueHifzReport');
  async function print() {
    await report.run({ student_id: student.id, ...term });
    onClose();
    toast(t('student.filed'));
  }
  return (
    <Sheet
      title={t('student.report')}
      subtitle={student.name}
      onClose={onClose}
      footer={<Button label={t('student.printReport')} busy={report.busy} needsNetwork onPress={print} />}
    >
      <TermStepper value={term} onChange={setTerm} />
      <Text ink="muted">{t('student.reportHint')}</Text>
    </Sheet>
  );
}
