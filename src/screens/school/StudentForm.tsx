import type { Student } from '@rehal/domain';
import { schoolCommands } from '@rehal/domain/school/commands';
import { ChoiceField, DayField, FormPage, Group, TextField, toast } from '../../components';
import { WhenLoaded } from '../../components/WhenLoaded';
import { useToday } from '../../context/school';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useClasses, useStudent } from '../../services/school/directory';
import { useEditStudent, useRegisterStudent } from '../../services/school/manage';
import { newId } from '../../utils/newId';
import { FirstParentFields } from './FirstParentFields';
import { NamedPicker } from './NamedPicker';
import { useEditForm } from './useEditForm';

const UNFILLED = { name: '', nis: '', nisn: '', gender: null, birth_place: '', birth_date: '', address: '' };
const SEXES = ['L', 'P'] as const;

function StudentForm({ student, classId = '' }: { student?: Student; classId?: string }) {
  const { t } = useWords('school');
  const navigation = useNavigator();
  const today = useToday();
  const classes = useClasses();
  const register = useRegisterStudent();
  const edit = useEditStudent();
  const form = useEditForm({
    schema: schoolCommands.registerStudent.input,
    initial: { ...(student ?? { ...UNFILLED, id: newId(), class_id: classId }), from: today, parent: { kind: 'none' } },
    save: (changes, values) => (student ? edit.run({ ...changes, id: student.id }) : register.run(values)),
    onSaved({ id }) {
      toast(t('common:saved'));
      if (student) navigation.goBack();
      else navigation.replace('StudentFile', { id });
    },
  });

  return (
    <FormPage title={t(student ? 'students.edit' : 'students.add')} subtitle={student?.name} form={form}>
      <TextField label={t('students.name')} kind="name" {...form.field('name')} />
      <TextField label="NIS" hint={t('students.nisHint')} kind="number" {...form.field('nis')} />
      <TextField label="NISN" kind="number" {...form.field('nisn')} />
      {!student && (
        <>
          <NamedPicker label={t('common:class')} read={classes} {...form.field('class_id')} />
          <DayField label={t('students.from')} max={today} {...form.field('from')} />
          <FirstParentFields form={form} />
        </>
      )}
      <Group label={t('students.personal')} />
      <ChoiceField
        label={t('students.gender')}
        choices={SEXES.map((value) => ({ value, label: t(`students.${value}`) }))}
        {...form.field('gender')}
      />
      <TextField label={t('students.birthPlace')} kind="name" {...form.field('birth_place')} />
      <DayField label={t('students.birthDate')} max={today} {...form.field('birth_date')} />
      <TextField label={t('settings.address')} kind="paragraphs" {...form.field('address')} />
    </FormPage>
  );
}

export const NewStudentPage = () => <StudentForm classId={useParams<'NewStudent'>()?.classId} />;

export function EditStudentPage() {
  const { t } = useWords('school');
  return (
    <WhenLoaded title={t('students.edit')} read={useStudent(useParams<'EditStudent'>().id)}>
      {(student) => <StudentForm student={student} />}
    </WhenLoaded>
  );
}
