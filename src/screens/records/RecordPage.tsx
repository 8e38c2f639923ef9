import { DISCIPLINE_CATEGORIES, type DisciplineEntry } from '@rehal/domain';
import IdCard from 'lucide-react-native/icons/id-card';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button, dotted, Figures, Group, ItemCard, ListPage, Loaded, Text } from '../../components';
import { useSession } from '../../context/session';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useDisciplineEntries, useDisciplineTotals } from '../../services/records/entries';
import { useStudent } from '../../services/school/directory';
import { together } from '../../utils/loadable';
import { StudentAwards } from '../clubs/AwardCard';
import { ChildPicker, ForChosenChild } from '../students/ChildPicker';
import { EntrySheet } from './EntrySheet';
import { RecordProfile } from './RecordProfile';

const CATEGORY_TONES = { violation: 'bad', achievement: 'good' } as const;

function RecordOf({ studentId, forFamily }: { studentId: string; forFamily?: boolean }) {
  const { t, show } = useWords('records');
  const { account } = useSession();
  const navigation = useNavigator();
  const summary = together({ student: useStudent(studentId), totals: useDisciplineTotals(studentId) });
  const entries = useDisciplineEntries(studentId);
  const [opened, setOpened] = useState<{ entry?: DisciplineEntry } | null>(null);

  function openerOf(entry: DisciplineEntry) {
    const { achievement_id: id, by } = entry;
    if (id) return () => navigation.navigate('ClubAward', { id });
    return !forFamily && (by === account.id || account.roles.includes('staff'))
      ? () => setOpened({ entry })
      : undefined;
  }
  // With nothing loaded, the list's own placeholders or failure speak for the page.
  const header = (summary.data || entries.data) && (
    <Loaded read={summary} small>
      {({ student, totals }) => (
        <>
          <RecordProfile student={student} />
          <Figures
            items={DISCIPLINE_CATEGORIES.map((kind) => ({
              label: t(`totals.${kind}`),
              value: totals[kind],
              tone: CATEGORY_TONES[kind],
            }))}
          />
        </>
      )}
    </Loaded>
  );

  return (
    <>
      <ListPage
        title={t('title')}
        toolbar={forFamily && <ChildPicker />}
        footer={
          !forFamily &&
          summary.data && <Button icon={Plus} label={t('add')} needsNetwork onPress={() => setOpened({})} />
        }
        above={
          <>
            {header}
            <StudentAwards studentId={studentId} />
            {entries.data && <Group label={t('entries')} />}
          </>
        }
        read={entries}
        empty={{ icon: IdCard, title: t('empty'), hint: t('emptyHint') }}
        row={(entry) => (
          <ItemCard
            title={t(`categories.${entry.category}`)}
            facts={dotted(show.day(entry.date), entry.by_name)}
            status={{ label: t('points', { count: entry.points }), tone: CATEGORY_TONES[entry.category] }}
            onPress={openerOf(entry)}
          >
            <Text>{entry.description}</Text>
          </ItemCard>
        )}
      />
      {opened && summary.data && (
        <EntrySheet student={summary.data.student} entry={opened.entry} onClose={() => setOpened(null)} />
      )}
    </>
  );
}

export const StudentRecordPage = () => <RecordOf studentId={useParams<'StudentRecord'>().id} />;

export function ChildRecordPage() {
  const { t } = useWords('records');
  return (
    <ForChosenChild title={t('title')}>{(studentId) => <RecordOf studentId={studentId} forFamily />}</ForChosenChild>
  );
}
