import type { Student } from '@rehal/domain';
import { dotted, ItemCard, Monogram, type Press } from '../../components';
import { useWords } from '../../hooks/useWords';

interface Props {
  student: Student;
  /** Shown after the class, in place of the student's number. */
  detail?: string;
  onPress?: Press;
}

export function StudentCard({ student, detail, onPress }: Props) {
  const { t } = useWords('school');
  const { name, class_name, nis, nisn, active } = student;
  const studentNumber = nis ? `NIS ${nis}` : `NISN ${nisn}`;
  return (
    <ItemCard
      leading={<Monogram name={name} />}
      title={name}
      facts={dotted(class_name, detail ?? studentNumber)}
      status={active ? null : { label: t('students.left'), tone: 'bad' }}
      onPress={onPress}
    />
  );
}
