import type { Classroom } from '@rehal/domain';
import { Rows, TickRow, toggled } from '../../components';
import { useWords } from '../../hooks/useWords';

interface Props {
  classes: Classroom[];
  value: string[];
  onChange: (classIds: string[]) => void;
}

/** Classes by grade, with one tick for a whole year. */
export function ClassTicks({ classes, value, onChange }: Props) {
  const { t } = useWords('clubs');
  return [...new Set(classes.map((room) => room.grade_level))].map((grade) => {
    const rooms = classes.filter((room) => room.grade_level === grade);
    const ids = rooms.map(({ id }) => id);
    const tickYear = (on: boolean) => onChange([...value.filter((id) => !ids.includes(id)), ...(on ? ids : [])]);
    return (
      <Rows key={grade}>
        {rooms.length > 1 && (
          <TickRow
            title={t('roster.grade', { grade })}
            value={ids.every((id) => value.includes(id))}
            onChange={tickYear}
          />
        )}
        {rooms.map(({ id, name }) => (
          <TickRow key={id} title={name} value={value.includes(id)} onChange={() => onChange(toggled(value, id))} />
        ))}
      </Rows>
    );
  });
}
