import type { SchoolAnnouncement } from '@rehal/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import {
  askUser,
  Button,
  Card,
  Group,
  Line,
  Loaded,
  OfflineNote,
  Page,
  RowItem,
  Rows,
  Text,
  toast,
} from '../../components';
import { useOnline } from '../../context/connection';
import { useSession } from '../../context/session';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useWithdrawAnnouncement } from '../../services/announcements/announcements';
import { useRecord } from '../../services/reads';
import { FileTiles } from '../files/FileTiles';
import { useAudienceText } from './useAudienceText';

function StaffActions({ id }: { id: string }) {
  const { t } = useWords('announcements');
  const navigation = useNavigator();
  const isOnline = useOnline();
  const withdraw = useWithdrawAnnouncement();
  async function remove() {
    const question = { title: t('remove.title'), body: t('remove.body'), confirm: t('common:remove'), danger: true };
    if (!(await askUser(question))) return;
    await withdraw.run({ id });
    toast(t('common:removed'));
    navigation.goBack();
  }
  return (
    <>
      <Line>
        <Button
          kind="danger"
          size="share"
          icon={Trash}
          label={t('common:remove')}
          busy={withdraw.busy}
          needsNetwork
          onPress={remove}
        />
        <Button
          size="share"
          icon={Pencil}
          label={t('common:edit')}
          needsNetwork
          onPress={() => navigation.navigate('AnnouncementEditor', { id })}
        />
      </Line>
      {!isOnline && <OfflineNote />}
    </>
  );
}

function AudienceRow({ announcement }: { announcement: SchoolAnnouncement }) {
  const { t } = useWords('announcements');
  const formatAudience = useAudienceText();
  const { roles, classes } = formatAudience(announcement);
  return <RowItem icon={Users} label={t('audience')} title={roles} facts={classes} />;
}

export function AnnouncementPage() {
  const { id } = useParams<'OneAnnouncement'>();
  const { t, show } = useWords('announcements');
  const { role } = useSession();
  const read = useRecord('announcements', id);
  return (
    <Page title={t('one')} footer={role === 'staff' && read.data && <StaffActions id={id} />}>
      <Loaded read={read}>
        {(announcement) => (
          <>
            <Card>
              <Text kind="headline" role="heading" aria-level={2}>
                {announcement.title}
              </Text>
              <Text selectable>{announcement.body}</Text>
            </Card>
            {announcement.attachment_url && (
              <Group label={t('common:files.attachment')}>
                <FileTiles paths={[announcement.attachment_url]} />
              </Group>
            )}
            <Rows>
              <RowItem icon={CalendarDays} label={t('common:date')} title={show.instant(announcement.published_at)} />
              <AudienceRow announcement={announcement} />
              <RowItem icon={User} label={t('author')} title={announcement.author_name} />
            </Rows>
          </>
        )}
      </Loaded>
    </Page>
  );
}
