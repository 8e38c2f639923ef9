import type { Classroom, Instant } from '@rehal/domain';
import Printer from 'lucide-react-native/icons/printer';
import Ticket from 'lucide-react-native/icons/ticket';
import { askUser, Button, ItemCard, ListPage, Notice, Stack } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { usePrintSlips, useSlipClasses } from '../../services/enrolment/slips';
import { newId } from '../../utils/newId';

function ClassSlips({ room: { id, name, printedAt } }: { room: Classroom & { printedAt?: Instant } }) {
  const { t, show } = useWords('enrolment');
  const slips = usePrintSlips();
  async function print() {
    const warning = {
      title: t('slips.reprintTitle', { name }),
      body: t('slips.reprintBody'),
      confirm: t('slips.reprint'),
    };
    if (printedAt && !(await askUser({ ...warning, danger: true }))) return;
    await slips.run({ id: newId(), class_id: id, is_reprint: Boolean(printedAt) });
  }
  return (
    <Stack role="group" aria-label={name}>
      <ItemCard
        title={name}
        facts={printedAt ? t('slips.printed', { when: show.instant(printedAt) }) : t('slips.unprinted')}
        trailing={
          <Button
            kind={printedAt ? 'soft' : 'solid'}
            size="compact"
            icon={Printer}
            label={t(printedAt ? 'slips.reprint' : 'slips.print')}
            busy={slips.busy}
            needsNetwork
            onPress={print}
          />
        }
      />
    </Stack>
  );
}

export function SignInSlipsPage() {
  const { t } = useWords('enrolment');
  const navigation = useNavigator();
  const classes = useSlipClasses();
  return (
    <ListPage
      title={t('slips.title')}
      subtitle={t('slips.subtitle')}
      read={classes}
      above={Boolean(classes.data?.length) && <Notice tone="neutral" text={t('slips.hint')} />}
      empty={{
        icon: Ticket,
        title: t('slips.empty'),
        hint: t('slips.emptyHint'),
        action: { label: t('title'), onPress: () => navigation.navigate('ImportStudents') },
      }}
      row={(room) => <ClassSlips room={room} />}
    />
  );
}
