import { useState } from 'react';
import { dotted, FieldFrame, Loaded, Rows, SearchPill, Text, TickRow, toggled, type Editable } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useStudent, useStudentSearch } from '../../services/school/directory';

const MATCHES_SHOWN = 8;

function ChosenStudent({ id, onRemove }: { id: string; onRemove: () => void }) {
  const { t } = useWords('common');
  const student = useStudent(id).data;
  return (
    <TickRow
      title={student?.name ?? t('loading')}
      facts={dotted(student?.class_name, student?.nis)}
      value
      onChange={onRemove}
    />
  );
}

/** Active students, found by name or NIS. */
export function StudentsField({ value, onChange, ...frame }: Editable<string[]>) {
  const { t } = useWords('common');
  const [typed, setTyped] = useState('');
  const found = useStudentSearch(typed);
  const toggle = (id: string) => onChange(toggled(value, id));
  const isSearching = typed.trim() !== '';
  const matches = (isSearching ? (found.data ?? []) : []).filter(({ active }) => active).slice(0, MATCHES_SHOWN);
  const chosenBefore = value.filter((id) => !matches.some((student) => student.id === id));
  return (
    <FieldFrame {...frame}>
      <SearchPill label={t('students.search')} value={typed} onChange={setTyped} />
      {isSearching && matches.length === 0 && (
        <Loaded read={found} small>
          {() => <Text ink="muted">{t('students.none')}</Text>}
        </Loaded>
      )}
      <Rows>
        {matches.map(({ id, name, class_name, nis }) => (
          <TickRow
            key={id}
            title={name}
            facts={dotted(class_name, nis)}
            value={value.includes(id)}
            onChange={() => toggle(id)}
          />
        ))}
        {chosenBefore.map((id) => (
          <ChosenStudent key={id} id={id} onRemove={() => toggle(id)} />
        ))}
      </Rows>
    </FieldFrame>
  );
}
