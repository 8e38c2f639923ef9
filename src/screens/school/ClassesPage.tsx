import { GRADE_LEVELS, gradeInClassName, matchesSearch, type Classroom } from '@rehal/domain';
import { schoolCommands } from '@rehal/domain/school/commands';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button, ChoiceField, dotted, FormSheet, ItemCard, ListPage, SearchPill, TextField } from '../../components';
import { useSchool } from '../../context/school';
import { useWords } from '../../hooks/useWords';
import { useClasses, useTeachers } from '../../services/school/directory';
import { useArchiveClassroom, useEditClassroom, useSaveClassroom } from '../../services/school/manage';
import { derive } from '../../utils/loadable';
import { newId } from '../../utils/newId';
import { NamedPicker } from './NamedPicker';
import { RemoveButton } from './RemoveButton';
import { useEditForm } from './useEditForm';

function ClassSheet({ room, onClose }: { room: Classroom | null; onClose: () => void }) {
  const { t } = useWords('school');
  const create = useSaveClassroom();
  const edit = useEditClassroom();
  const archive = useArchiveClassroom();
  const teachers = derive(useTeachers(), (all) => [{ id: null, name: t('classes.noHomeroom') }, ...all]);
  const form = useEditForm({
    schema: schoolCommands.saveClassroom.input,
    initial: room ?? { id: newId(), name: '', grade_level: 10, homeroom_teacher_id: null },
    save: (changes, values) => (room ? edit.run({ ...changes, id: room.id }) : create.run(values)),
    onSaved: onClose,
  });
  function rename(name: string) {
    form.set('name', name);
    form.set('grade_level', gradeInClassName(name) ?? form.values.grade_level);
  }
  return (
    <FormSheet title={t(room ? 'classes.edit' : 'classes.add')} form={form} onClose={onClose}>
      <TextField
        label={t('classes.name')}
        hint={t('classes.nameHint')}
        kind="name"
        {...form.field('name')}
        onChange={rename}
      />
      <ChoiceField
        label={t('classes.grade')}
        choices={GRADE_LEVELS.map((value) => ({ value, label: String(value) }))}
        {...form.field('grade_level')}
      />
      <NamedPicker label={t('classes.homeroom')} read={teachers} {...form.field('homeroom_teacher_id')} />
      {room && (
        <RemoveButton
          label={t('classes.archive')}
          question={t('classes.archiveTitle', { name: room.name })}
          body={t('classes.archiveBody')}
          busy={archive.busy}
          onAgreed={() => archive.run({ id: room.id }).then(onClose)}
        />
      )}
    </FormSheet>
  );
}

export function ClassesPage() {
  const { t } = useWords('school');
  const { academic_year } = useSchool();
  const [typed, setTyped] = useState('');
  const [edited, setEdited] = useState<Classroom | null>();
  const shown = derive(useClasses(), (all) =>
    all.filter((room) => matchesSearch(typed, room.name, room.homeroom_teacher_name)),
  );
  return (
    <>
      <ListPage
        title={t('classes.title')}
        subtitle={t('year.named', { year: academic_year })}
        toolbar={<SearchPill label={t('classes.search')} value={typed} onChange={setTyped} />}
        read={shown}
        row={(room) => (
          <ItemCard
            icon={DoorOpen}
            title={room.name}
            facts={dotted(
              `${t('classes.grade')} ${room.grade_level}`,
              room.homeroom_teacher_name ?? t('classes.noHomeroom'),
            )}
            onPress={() => setEdited(room)}
          />
        )}
        empty={{ icon: DoorOpen, title: t('classes.none'), hint: t(typed ? 'classes.noMatch' : 'classes.noneHint') }}
        footer={<Button icon={Plus} label={t('classes.add')} needsNetwork onPress={() => setEdited(null)} />}
      />
      {edited !== undefined && <ClassSheet room={edited} onClose={() => setEdited(undefined)} />}
    </>
  );
}
