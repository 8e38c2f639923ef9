import type { StudyCircle } from '@rehal/domain';
import { memorizationCommands } from '@rehal/domain/memorization/commands';
import { FormSheet, Loaded, ManyChoiceField, PickerField, TextField } from '../../../components';
import { useSavingForm } from '../../../hooks/useSavingForm';
import { useWords } from '../../../hooks/useWords';
import { useNavigator } from '../../../navigation/types';
import { useSaveCircle } from '../../../services/memorization/circles';
import { useClasses, useTeachers } from '../../../services/school/directory';
import { together } from '../../../utils/loadable';
import { newId } from '../../../utils/newId';

export function CircleSheet({ stored, onClose }: { stored?: StudyCircle; onClose: () => void }) {
  const { t } = useWords('memorization');
  const navigation = useNavigator();
  const options = together({ classes: useClasses(), teachers: useTeachers() });
  const form = useSavingForm({
    schema: memorizationCommands.saveCircle.input,
    initial: {
      id: stored?.id ?? newId(),
      revision: stored?.revision ?? 0,
      name: stored?.name ?? '',
      teacher_ids: stored?.teacher_ids ?? [],
      class_id: null,
    },
    save: useSaveCircle().run,
    onSaved(_, { id }) {
      onClose();
      if (!stored) navigation.navigate('CircleDay', { id });
    },
  });

  function startFromClass(classId: string | null) {
    const room = options.data?.classes.find(({ id }) => id === classId);
    form.set('class_id', classId);
    if (room && !form.values.name) form.set('name', `Halaqah ${room.name}`);
  }

  return (
    <FormSheet form={form} title={t(stored ? 'circle.edit' : 'circle.create')} onClose={onClose}>
      <Loaded read={options}>
        {({ classes, teachers }) => {
          // One who has since left stays on the list, so that they can be taken off.
          const named = stored?.teacher_ids.map((id, index) => [id, stored.teacher_names[index] ?? ''] as const) ?? [];
          const names = new Map([...named, ...teachers.map(({ id, name }) => [id, name] as const)]);
          return (
            <>
              {!stored && (
                <PickerField
                  label={t('circle.members')}
                  hint={form.values.class_id ? t('circle.classHint') : undefined}
                  choices={[
                    { value: null, label: t('circle.chooseLater') },
                    ...classes.map(({ id, name }) => ({ value: id, label: t('circle.wholeClass', { name }) })),
                  ]}
                  value={form.values.class_id}
                  onChange={startFromClass}
                />
              )}
              <TextField kind="name" label={t('circle.name')} {...form.field('name')} />
              <ManyChoiceField
                label={t('circle.teachers')}
                choices={[...names].map(([value, label]) => ({ value, label }))}
                {...form.field('teacher_ids')}
              />
            </>
          );
        }}
      </Loaded>
    </FormSheet>
  );
}
