import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { askUser, Button, Card, Group, Line, Loaded, Page, RowItem, Rows, Text, toast } from '../../components';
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
  const withdraw = useWithdrawAnnouncement();
  async function remove() {
    const question = { title: t('remove.title'), body: t('remove.body'), confirm: t('common:remove'), danger: true };
    if (!(await askUser(question))) return;
    await withdraw.run({ id });
    toast(t('common:removed'));
    navigation.goBack();
  }
  return (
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
  );
}

export function AnnouncementPage() {
  const { id } = useParams<'OneAnnouncement'>();
  const { t, show } = useWords('announcements');
  const { role } = useSession();
  const audienceText = useAudienceText();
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
              <RowItem icon={Users} label={t('audience')} title={audienceText(announcement)} />
              <RowItem icon={User} label={t('author')} title={announcement.author_name} />
            </Rows>
          </>
        )}
      </Loaded>
    </Page>
  );
}
