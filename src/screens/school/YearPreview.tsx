import { byName, type NewYearPlan, type Student, type YearChoices, type YearFate } from '@rehal/domain';
import { dotted, Figures, Group, Pill, RowItem, Rows } from '../../components';
import { useWords } from '../../hooks/useWords';

/** Exceptions by name, so that a mistaken tap is seen before the irreversible run. */
export function ExceptionList({
  exceptions,
  students,
}: {
  exceptions: YearChoices['exceptions'];
  students: Student[];
}) {
  const { t } = useWords('school');
  const rows = exceptions.flatMap(({ student_id, fate }) => {
    const student = students.find(({ id }) => id === student_id);
    return student ? [{ ...student, isRepeating: fate === 'repeats' }] : [];
  });
  if (rows.length === 0) return null;
  return (
    <Group label={t('year.exceptions', { number: rows.length })}>
      <Rows>
        {rows.sort(byName).map(({ id, name, class_name, isRepeating }) => (
          <RowItem
            key={id}
            title={name}
            facts={class_name}
            trailing={
              <Pill
                label={t(isRepeating ? 'year.repeats' : 'students.left')}
                tone={isRepeating ? 'waiting' : 'neutral'}
              />
            }
          />
        ))}
      </Rows>
    </Group>
  );
}

/** Every student is in exactly one figure and in exactly one row. */
export function YearPreview({ plan, students }: { plan: NewYearPlan; students: Student[] }) {
  const { t } = useWords('school');
  const placed = students.map((student) => ({ from: student.class_name, ...plan.placeOf(student) }));
  const countOf = (fate: YearFate) => placed.filter((each) => each.fate === fate).length;
  const rooms = [...plan.nextClasses].sort((a, b) => a.grade_level - b.grade_level || byName(a, b));
  return (
    <Group label={t('year.preview')}>
      <Figures
        items={[
          { label: t('year.advances'), value: countOf('advances'), tone: 'good' },
          { label: t('year.repeats'), value: countOf('repeats'), tone: 'waiting' },
          { label: t('year.leaves'), value: countOf('leaves'), tone: 'neutral' },
        ]}
      />
      <Rows>
        {[...rooms, null].map((room) => {
          const origins = placed.filter((each) => each.room === room).map(({ from }) => from);
          const shares = [...new Set(origins)]
            .sort()
            .map((name) => t('year.share', { number: origins.filter((each) => each === name).length, name }));
          return (
            <RowItem
              key={room?.key ?? ''}
              title={room ? room.name || t('year.unnamed') : t('year.leaves')}
              facts={dotted(...shares)}
              trailing={<Pill label={t('students.count', { count: origins.length })} />}
            />
          );
        })}
      </Rows>
    </Group>
  );
}
