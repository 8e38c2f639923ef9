import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { Button, ListPage } from '../../components';
import { useSession } from '../../context/session';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { useNoticeBoard } from '../../services/announcements/announcements';
import { AnnouncementTeaser } from './AnnouncementTeaser';

export function AnnouncementsPage() {
  const { t } = useWords('announcements');
  const { role } = useSession();
  const navigation = useNavigator();
  return (
    <ListPage
      title={t('title')}
      subtitle={t('subtitle')}
      initialRowCount={5}
      read={useNoticeBoard()}
      row={(announcement) => <AnnouncementTeaser announcement={announcement} />}
      empty={{ icon: Megaphone, title: t('empty'), hint: t(role === 'staff' ? 'emptyHintForStaff' : 'emptyHint') }}
      footer={
        role === 'staff' && (
          <Button
            icon={Plus}
            label={t('create')}
            needsNetwork
            onPress={() => navigation.navigate('AnnouncementEditor')}
          />
        )
      }
    />
  );
}
