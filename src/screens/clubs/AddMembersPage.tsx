import { isStillInClub } from '@rehal/domain';
import { clubsCommands } from '@rehal/domain/clubs/commands';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import {
  Blank,
  Button,
  DayField,
  dotted,
  Failure,
  FilterChips,
  ListPage,
  Loaded,
  Page,
  SubmitBar,
  TickRow,
  toast,
  toggled,
} from '../../components';
import { useToday } from '../../context/school';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useAddClubMembers, useClubRoster } from '../../services/clubs/members';
import { useClub } from '../../services/clubs/profiles';
import { useClasses } from '../../services/school/directory';
import { derive } from '../../utils/loadable';
import { useStudentFinder } from '../students/useStudentFinder';
import { ClassTicks } from './ClassTicks';

const WAYS_TO_ADD = ['byStudent', 'byClass'] as const;

export function AddMembersPage() {
  const { id } = useParams<'ClubAddMembers'>();
  const { t } = useWords('clubs');
  const navigation = useNavigator();
  const today = useToday();
  const club = useClub(id);
  const members = useClubRoster(id).data?.filter(isStillInClub) ?? [];
  const finder = useStudentFinder();
  const classes = useClasses();
  const [way, setWay] = useState<(typeof WAYS_TO_ADD)[number]>('byStudent');
  const form = useSavingForm({
    schema: clubsCommands.addClubMembers.input,
    initial: { club_id: id, student_ids: [], class_ids: [], from: today },
    save: useAddClubMembers().run,
    onSaved() {
      toast(t('roster.added'));
      navigation.goBack();
    },
  });
  useLeaveGuard(form.isDirty, { isSaved: form.isSaved });

  if (club.error && !club.data)
    return (
      <Page title={t('roster.add')}>
        <Failure problem={club.error} retry={club.refetch} />
      </Page>
    );

  const { student_ids, class_ids } = form.values;
  const selectionLabels = [
    class_ids.length > 0 && t('roster.classes', { count: class_ids.length }),
    student_ids.length > 0 && t('roster.students', { count: student_ids.length }),
  ].filter(Boolean);
  const startField = <DayField label={t('roster.from')} max={today} {...form.field('from')} />;
  const frame = {
    title: t('roster.add'),
    subtitle: club.data?.name,
    footer:
      selectionLabels.length > 0 ? (
        <SubmitBar form={form} submitLabel={`${t('roster.addChosen')} ${selectionLabels.join(' + ')}`} />
      ) : (
        <Button label={t('roster.addChosen')} disabled needsNetwork onPress={form.submit} />
      ),
    toolbar: (
      <>
        <FilterChips
          label={t('show')}
          choices={WAYS_TO_ADD.map((value) => ({ value, label: t(`roster.${value}`) }))}
          value={way}
          onChange={setWay}
        />
        {way === 'byStudent' && finder.toolbar}
      </>
    ),
  };

  if (way === 'byClass')
    return (
      <Page {...frame}>
        {startField}
        <Loaded read={classes}>
          {(all) =>
            all.length > 0 ? (
              <ClassTicks classes={all} {...form.field('class_ids')} />
            ) : (
              <Blank icon={Users} title={t('roster.noClasses')} hint={t('roster.noClassesHint')} />
            )
          }
        </Loaded>
      </Page>
    );
  return (
    <ListPage
      {...frame}
      dense
      initialRowCount={8}
      above={finder.room && startField}
      read={derive(finder.read, (found) => found.filter(({ active }) => active))}
      empty={finder.empty}
      row={(student) => {
        const isMember = members.some((member) => member.id === student.id);
        const isIncluded = isMember || class_ids.includes(student.class_id);
        return (
          <TickRow
            title={student.name}
            facts={dotted(student.class_name, isMember && t('roster.already'))}
            disabled={isIncluded}
            value={isIncluded || student_ids.includes(student.id)}
            onChange={() => form.set('student_ids', toggled(student_ids, student.id))}
          />
        );
      }}
    />
  );
}
