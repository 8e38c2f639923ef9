import { planNewYear, shiftedYear, usualYearChoices, type Classroom } from '@rehal/domain';
import { schoolCommands } from '@rehal/domain/school/commands';
import { useState } from 'react';
import { askUser, DeferredList, FormPage, Group, Loaded, Meter, TickField, toast } from '../../components';
import { WhenLoaded } from '../../components/WhenLoaded';
import { useSchool } from '../../context/school';
import { useSession } from '../../context/session';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { useClasses } from '../../services/school/directory';
import { useBeginYear } from '../../services/school/manage';
import { useYearCensus } from '../../services/school/useYearCensus';
import { ClassMappingCard } from './ClassMappingCard';
import { ExceptionsSheet } from './ExceptionsSheet';
import { ExceptionList, YearPreview } from './YearPreview';

interface EndingYear {
  year: string;
  classes: Classroom[];
}

function NewYearForm({ year, classes, onStart }: EndingYear & { onStart: () => void }) {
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
  const exceptionIds = exceptions.map(({ student_id }) => student_id);
  const census = useYearCensus(classes, exceptionIds);
  const studentCount = Object.values(census.data?.student_counts ?? {}).reduce((sum, count) => sum + count, 0);
  async function submit() {
    const question = { title: t('year.ask', { year: academic_year }), body: t('year.askBody') };
    if (await askUser({ ...question, confirm: t('year.begin'), danger: true })) form.submit();
  }

  return (
    <FormPage
      title={t('year.named', { year: academic_year })}
      subtitle={census.data ? t('students.count', { count: studentCount }) : '…'}
      form={{ ...form, submit }}
      submitLabel={t('year.begin')}
      footer={begin.progress && <Meter label={t('year.moving')} {...begin.progress} />}
    >
      <Group label={t('year.mapping')}>
        <DeferredList initialCount={4}>
          {classes.map((room, index) => (
            <ClassMappingCard
              key={room.id}
              room={room}
              census={census.data}
              nextName={form.field(`classes.${index}.next_name`)}
              onEditExceptions={() => setEditedClass(room)}
            />
          ))}
        </DeferredList>
      </Group>
      <TickField
        label={t('year.keepTimetable')}
        hint={t('year.keepTimetableHint')}
        {...form.field('keeps_timetable')}
      />
      <Loaded read={census} small>
        {(data) => (
          <>
            <YearPreview classes={classes} plan={planNewYear(classes, form.values)} census={data} />
            <ExceptionList exceptions={exceptions} census={data} />
          </>
        )}
      </Loaded>
      {editedClass && (
        <ExceptionsSheet
          room={editedClass}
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
  const read = useClasses();
  // The school's year turns as the run starts. After a cut, Retry must finish this year and not begin the next.
  const [started, setStarted] = useState<EndingYear>();
  const data = started ?? (read.data && { year, classes: read.data });
  return (
    <WhenLoaded title={t('year.prepare')} read={{ ...read, data }}>
      {(ending) => (
        <NewYearForm key={String(ending.classes.map(({ id }) => id))} {...ending} onStart={() => setStarted(ending)} />
      )}
    </WhenLoaded>
  );
}
