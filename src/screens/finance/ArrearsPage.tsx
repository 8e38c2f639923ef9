import { arrearsByClass, sumRupiah, type StudentArrears } from '@rehal/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import { Button, Card, dotted, ItemCard, ListPage, Stack, Text } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useArrears, useArrearsSpreadsheet } from '../../services/finance/reports';
import { derive } from '../../utils/loadable';

function Owed({ amount }: { amount: number }) {
  return (
    <Text kind="label" ink="bad">
      {useWords('finance').show.rupiah(amount)}
    </Text>
  );
}

function DebtorCard({ student: { id, name, bills, total } }: { student: StudentArrears }) {
  const { t } = useWords('finance');
  const navigation = useNavigator();
  return (
    <ItemCard
      title={name}
      facts={dotted(...bills.map(({ title, pending }) => (pending ? `${title} (${t('status.pending')})` : title)))}
      trailing={<Owed amount={total} />}
      onPress={() => navigation.navigate('StudentBills', { studentId: id })}
    />
  );
}

/** The classes, or with `kelas` the students of one. */
export function ArrearsPage() {
  const { t, show } = useWords('finance');
  const navigation = useNavigator();
  const className = useParams<'Arrears'>()?.kelas;
  const spreadsheet = useArrearsSpreadsheet();
  const classes = derive(useArrears(), (all) =>
    arrearsByClass(all, t('arrears.leavers')).filter(({ name }) => !className || name === className),
  );
  const students = derive(classes, (rooms) => rooms.flatMap((room) => room.students));
  const owing = students.data ?? [];
  const page = {
    title: dotted(t('arrears.title'), className),
    subtitle: t('arrears.meaning'),
    empty: { icon: CircleCheck, title: t('arrears.none'), hint: t('arrears.noneHint') },
    above: owing.length > 0 && (
      <Card>
        <Stack gap="xs">
          <Text kind="label" ink="muted">
            {t('studentCount', { count: owing.length })}
          </Text>
          <Text kind="display">{show.rupiah(sumRupiah(owing, (student) => student.total))}</Text>
        </Stack>
      </Card>
    ),
  };

  if (className) return <ListPage {...page} read={students} row={(student) => <DebtorCard student={student} />} />;
  return (
    <ListPage
      {...page}
      read={classes}
      row={(room) => (
        <ItemCard
          title={room.name}
          facts={t('studentCount', { count: room.students.length })}
          trailing={<Owed amount={room.total} />}
          onPress={() => navigation.push('Arrears', { kelas: room.name })}
        />
      )}
      footer={
        <Button
          icon={Download}
          label={t('spreadsheet')}
          disabled={classes.data?.length === 0}
          busy={spreadsheet.busy}
          needsNetwork
          onPress={() => spreadsheet.run({})}
        />
      }
    />
  );
}
