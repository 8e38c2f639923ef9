import { planNewYear, shiftedYear, usualYearChoices, type Classroom, type Student } from '@rehal/domain';
import { schoolCommands } from '@rehal/domain/school/commands';
import { useState } from 'react';
import {
  askUser,
  Button,
  FormPage,
  Group,
  ItemCard,
  Line,
  ChoiceChip,
  Meter,
  TextField,
  TickField,
  toast,
} from '../../components';
import { WhenLoaded } from '../../components/WhenLoaded';
import { useSchool } from '../../context/school';
import { useSession } from '../../context/session';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { useClasses } from '../../services/school/directory';
import { useBeginYear, useStudentsAtSchool } from '../../services/school/manage';
import { together } from '../../utils/loadable';
import { ExceptionsSheet } from './ExceptionsSheet';
import { ExceptionList, YearPreview } from './YearPreview';

interface EndingYear {
  year: string;
  classes: Classroom[];
  students: Student[];
}

function NewYearForm({ year, classes, students, onStart }: EndingYear & { onStart: () => void }) {
  const { t } = useWords('school');
  const navigation = useNavigator();
  const { account } = useSession();
  const begin = useBeginYear();
  const [editedClass, setEditedClass] = useState<Classroom>();
  const academic_year = shiftedYear(year, 1);
  const form = useSavingForm({
    schema: schoolCommands.beginYear.input,
    initial: { academic_year, ...usualYearChoices(classes), keeps_timetable: true },
    // The draft maps classes by index, so it is valid only for the same list of classes.
    keepAs: `new-year/${account.id}/${classes.map(({ id }) => id).join()}`,
    save(values) {
      onStart();
      return begin.run(values);
    },
    onSaved() {
      toast(t('year.begun', { year: academic_year }));
      navigation.goBack();
    },
  });
  const { exceptions } = form.values;
  const getClassStudents = (room: Classroom) => students.filter((student) => student.class_id === room.id);
  const hasException = ({ id }: Student) => exceptions.some(({ student_id }) => student_id === id);
  async function submit() {
    const question = { title: t('year.ask', { year: academic_year }), body: t('year.askBody') };
    if (await askUser({ ...question, confirm: t('year.begin'), danger: true })) form.submit();
  }

  return (
    <FormPage
      title={t('year.named', { year: academic_year })}
      subtitle={t('students.count', { count: students.length })}
      form={{ ...form, submit }}
      submitLabel={t('year.begin')}
      footer={begin.progress && <Meter label={t('year.moving')} {...begin.progress} />}
    >
      <Group label={t('year.mapping')}>
        {classes.map((room, index) => {
          const next = form.field(`classes.${index}.next_name`);
          const graduates = next.value === null;
          const members = getClassStudents(room);
          return (
            <ItemCard key={room.id} title={room.name} facts={t('students.count', { count: members.length })}>
              {!graduates && <TextField label={t('year.nextOf', { name: room.name })} kind="name" {...next} />}
              <Line wrap>
                <ChoiceChip
                  role="checkbox"
                  label={t('year.graduates')}
                  chosen={graduates}
                  onPress={() => next.onChange(graduates ? '' : null)}
                />
                <Button
                  kind="soft"
                  size="compact"
                  round
                  label={t('year.exceptions', { number: members.filter(hasException).length })}
                  disabled={members.length === 0}
                  onPress={() => setEditedClass(room)}
                />
              </Line>
            </ItemCard>
          );
        })}
      </Group>
      <TickField
        label={t('year.keepTimetable')}
        hint={t('year.keepTimetableHint')}
        {...form.field('keeps_timetable')}
      />
      <YearPreview plan={planNewYear(classes, form.values)} students={students} />
      <ExceptionList exceptions={exceptions} students={students} />
      {editedClass && (
        <ExceptionsSheet
          room={editedClass}
          students={getClassStudents(editedClass)}
          choices={form.values}
          onChange={form.field('exceptions').onChange}
          onClose={() => setEditedClass(undefined)}
        />
      )}
    </FormPage>
  );
}

export function NewYearPage() {
  const { t } = useWords('school');
  const year = useSchool().academic_year;
  const read = together({ classes: useClasses(), students: useStudentsAtSchool() });
  // The school's year turns as the run starts. After a cut, Retry must finish this year and not begin the next.
  const [started, setStarted] = useState<EndingYear>();
  const data = started ?? (read.data && { year, ...read.data });
  return (
    <WhenLoaded title={t('year.prepare')} read={{ ...read, data }}>
      {(ending) => (
        <NewYearForm key={String(ending.classes.map(({ id }) => id))} {...ending} onStart={() => setStarted(ending)} />
      )}
    </WhenLoaded>
  );
}
