import type { Club } from '@rehal/domain';
import { Loaded, ManyChoiceField, PickerField, type Editable } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useTeachers } from '../../services/school/directory';

/** Chips for those chosen, and a picker for the other teachers, who are too many for chips. */
export function AdvisorsField({ club, label, error, value, onChange }: Editable<string[]> & { club: Club | null }) {
  const { t } = useWords('clubs');
  return (
    <Loaded read={useTeachers()} small>
      {(teachers) => {
        // An advisor who has left the school is no longer among the teachers, and must still be removable.
        const nameOf = (id: string) =>
          teachers.find((each) => each.id === id)?.name ?? club?.advisor_names[club.advisor_ids.indexOf(id)] ?? id;
        const choiceOf = (id: string) => ({ value: id, label: nameOf(id) });
        return (
          <>
            {value.length > 0 && (
              <ManyChoiceField
                label={label}
                hint={t('club.advisorsHint')}
                choices={value.map(choiceOf)}
                value={value}
                onChange={onChange}
              />
            )}
            <PickerField
              label={value.length > 0 ? t('club.addAdvisor') : label}
              error={error}
              choices={teachers.filter(({ id }) => !value.includes(id)).map(({ id }) => choiceOf(id))}
              value={null}
              onChange={(id) => onChange([...value, id])}
            />
          </>
        );
      }}
    </Loaded>
  );
}
