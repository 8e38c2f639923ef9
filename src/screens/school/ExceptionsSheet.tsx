import { byName, type Classroom, type Student, type YearChoices, type YearFate } from '@rehal/domain';
import { Button, ChoiceField, dotted, Sheet } from '../../components';
import { useWords } from '../../hooks/useWords';

interface Props {
  room: Classroom;
  students: Student[];
  choices: YearChoices;
  onChange: (exceptions: YearChoices['exceptions']) => void;
  onClose: () => void;
}

export function ExceptionsSheet({ room, students, choices: { classes, exceptions }, onChange, onClose }: Props) {
  const { t } = useWords('school');
  const graduates = classes.some(({ class_id, next_name }) => class_id === room.id && next_name === null);
  const outcomes = [
    { value: 'advances', label: t(graduates ? 'year.graduates' : 'year.advances') },
    { value: 'repeats', label: t('year.repeats') },
    { value: 'leaves', label: t('students.left') },
  ] as const;
  function setOutcome(student_id: string, fate: YearFate) {
    const others = exceptions.filter((each) => each.student_id !== student_id);
    onChange(fate === 'advances' ? others : [...others, { student_id, fate }]);
  }
  return (
    <Sheet
      title={t('year.exceptionsOf', { name: room.name })}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      {[...students].sort(byName).map(({ id, name, nis, nisn }) => (
        <ChoiceField
          key={id}
          label={dotted(name, nis ?? nisn)}
          choices={outcomes}
          value={exceptions.find((each) => each.student_id === id)?.fate ?? 'advances'}
          onChange={(fate) => setOutcome(id, fate)}
        />
      ))}
    </Sheet>
  );
}
