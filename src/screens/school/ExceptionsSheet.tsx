import type { Classroom, YearChoices, YearFate } from '@rehal/domain';
import { Button, ChoiceField, dotted, Loaded, Sheet } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useClassStudents } from '../../services/school/directory';

interface Props {
  room: Classroom;
  choices: YearChoices;
  onChange: (exceptions: YearChoices['exceptions']) => void;
  onClose: () => void;
}

export function ExceptionsSheet({ room, choices: { classes, exceptions }, onChange, onClose }: Props) {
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
      <Loaded read={useClassStudents(room.id)}>
        {(students) =>
          students.map(({ id, name, nis, nisn }) => (
            <ChoiceField
              key={id}
              label={dotted(name, nis ?? nisn)}
              choices={outcomes}
              value={exceptions.find((each) => each.student_id === id)?.fate ?? 'advances'}
              onChange={(fate) => setOutcome(id, fate)}
            />
          ))
        }
      </Loaded>
    </Sheet>
  );
}
