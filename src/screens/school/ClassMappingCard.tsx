import type { Classroom, YearCensus } from '@rehal/domain';
import { Button, ChoiceChip, ItemCard, Line, TextField, type Editable } from '../../components';
import { useWords } from '../../hooks/useWords';

interface Props {
  room: Classroom;
  census: YearCensus | undefined;
  /** Next year's name, or null for a class that graduates. */
  nextName: Omit<Editable<string | null>, 'label'>;
  onEditExceptions: () => void;
}

export function ClassMappingCard({ room, census, nextName, onEditExceptions }: Props) {
  const { t } = useWords('school');
  const graduates = nextName.value === null;
  const studentCount = census?.student_counts[room.id];
  const exceptionCount = census?.students.filter(({ class_id }) => class_id === room.id).length;
  return (
    <ItemCard title={room.name} facts={studentCount === undefined ? '…' : t('students.count', { count: studentCount })}>
      {!graduates && <TextField label={t('year.nextOf', { name: room.name })} kind="name" {...nextName} />}
      <Line wrap>
        <ChoiceChip
          role="checkbox"
          label={t('year.graduates')}
          chosen={graduates}
          onPress={() => nextName.onChange(graduates ? '' : null)}
        />
        <Button
          kind="soft"
          size="compact"
          round
          label={t('year.exceptions', { number: exceptionCount ?? '…' })}
          disabled={studentCount === 0}
          onPress={onEditExceptions}
        />
      </Line>
    </ItemCard>
  );
}
