import {
  byName,
  countYearMoves,
  type NewYearPlan,
  type YearCensus,
  type YearChoices,
  type Classroom,
  type YearMove,
} from '@rehal/domain';
import { DeferredList, dotted, Figures, Group, Pill, RowItem, Rows } from '../../components';
import { useWords } from '../../hooks/useWords';

/** Exceptions by name, so that a mistaken tap is seen before the irreversible run. */
export function ExceptionList({ exceptions, census }: { exceptions: YearChoices['exceptions']; census: YearCensus }) {
  const { t } = useWords('school');
  const rows = exceptions.flatMap(({ student_id, fate }) => {
    const student = census.students.find(({ id }) => id === student_id);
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

const sumStudents = (moves: YearMove[]) => moves.reduce((sum, { count }) => sum + count, 0);

/** Every student is in exactly one figure and in exactly one row. */
export function YearPreview({
  classes,
  plan,
  census,
}: {
  classes: Classroom[];
  plan: NewYearPlan;
  census: YearCensus;
}) {
  const { t } = useWords('school');
  const moves = countYearMoves(classes, plan, census);
  const countFate = (fate: YearMove['fate']) => sumStudents(moves.filter((move) => move.fate === fate));
  const rooms = [...plan.nextClasses].sort((a, b) => a.grade_level - b.grade_level || byName(a, b));
  return (
    <Group label={t('year.preview')}>
      <Figures
        items={[
          { label: t('year.advances'), value: countFate('advances'), tone: 'good' },
          { label: t('year.repeats'), value: countFate('repeats'), tone: 'waiting' },
          { label: t('year.leaves'), value: countFate('leaves'), tone: 'neutral' },
        ]}
      />
      <Rows>
        <DeferredList initialCount={4}>
          {[...rooms, null].map((room) => {
            const arrivals = moves.filter((move) => move.room === room);
            const shares = [...new Set(arrivals.map(({ from }) => from))].map((origin) =>
              t('year.share', {
                number: sumStudents(arrivals.filter(({ from }) => from === origin)),
                name: origin.name,
              }),
            );
            return (
              <RowItem
                key={room?.key ?? ''}
                title={room ? room.name || t('year.unnamed') : t('year.leaves')}
                facts={dotted(...shares)}
                trailing={<Pill label={t('students.count', { count: sumStudents(arrivals) })} />}
              />
            );
          })}
        </DeferredList>
      </Rows>
    </Group>
  );
}
