import Megaphone from 'lucide-react-native/icons/megaphone';
import { Group, ItemCard, Loaded } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { useNewestAnnouncements } from '../../services/announcements/announcements';
import { AnnouncementTeaser } from './AnnouncementTeaser';

export function LatestAnnouncements() {
  const { t } = useWords('announcements');
  const navigation = useNavigator();
  return (
    <Group
      label={t('latest')}
      link={{ label: t('common:seeAll'), onPress: () => navigation.navigate('Announcements') }}
    >
      <Loaded read={useNewestAnnouncements()} small>
        {(newest) =>
          newest.length === 0 ? (
            <ItemCard icon={Megaphone} title={t('empty')} facts={t('emptyHint')} />
          ) : (
            newest.map((each) => <AnnouncementTeaser key={each.id} announcement={each} />)
          )
        }
      </Loaded>
    </Group>
  );
}
