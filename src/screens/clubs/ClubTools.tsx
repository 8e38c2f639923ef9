import { termOf, type Club } from '@rehal/domain';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import FileText from 'lucide-react-native/icons/file-text';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { Button, Pill, RowItem, Rows, Sheet, TermStepper } from '../../components';
import { useSchool } from '../../context/school';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { usePendingClubRequests } from '../../services/clubs/members';
import { useClubRights } from '../../services/clubs/profiles';
import { usePrintClubReport } from '../../services/clubs/results';
import { CancelMeetingSheet } from './CancelMeetingSheet';

function ActivityReportSheet({ club, onClose }: { club: Club; onClose: () => void }) {
  const { t } = useWords('clubs');
  const [term, setTerm] = useState(termOf(useSchool()));
  const print = usePrintClubReport();
  return (
    <Sheet title={t('report.title')} subtitle={t('report.hint')} onClose={onClose}>
      <TermStepper value={term} onChange={setTerm} />
      <Button
        label={t('report.download')}
        busy={print.busy}
        needsNetwork
        onPress={() => print.run({ club_id: club.id, term })}
      />
    </Sheet>
  );
}

export function ClubTools({ club }: { club: Club }) {
  const { t } = useWords('clubs');
  const navigation = useNavigator();
  const { id } = club;
  const { mayRun } = useClubRights(club);
  const waiting = usePendingClubRequests(id).data?.length ?? 0;
  const [sheet, setSheet] = useState<'report' | 'cancel' | null>(null);
  return (
    <Rows>
      <RowItem
        icon={Users}
        title={t('roster.title')}
        trailing={mayRun && waiting > 0 && <Pill tone="waiting" label={t('requests.waiting', { number: waiting })} />}
        onPress={() => navigation.navigate('ClubMembers', { id })}
      />
      {mayRun && (
        <>
          <RowItem
            icon={GraduationCap}
            title={t('results.title')}
            onPress={() => navigation.navigate('ClubResults', { id })}
          />
          <RowItem icon={FileText} title={t('report.title')} onPress={() => setSheet('report')} />
          {!club.archived && (
            <RowItem icon={CalendarX} tone="waiting" title={t('log.cancelComing')} onPress={() => setSheet('cancel')} />
          )}
        </>
      )}
      {sheet === 'report' && <ActivityReportSheet club={club} onClose={() => setSheet(null)} />}
      {sheet === 'cancel' && <CancelMeetingSheet club={club} onClose={() => setSheet(null)} />}
    </Rows>
  );
}
