import type { ClubMeeting, Mark } from '@rehal/domain';
import { dotted, ItemCard, MARK_TONES, Text } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { useCache } from '../../services/reads';
import { FileTiles } from '../files/FileTiles';

/** A meeting in the advisor's list. It loads no photo. */
export function MeetingLink({ meeting }: { meeting: ClubMeeting }) {
  const { t, show } = useWords('clubs');
  const navigation = useNavigator();
  const cache = useCache();
  const { id, club_id, date, topic, cancelled, cancel_reason, photo_urls } = meeting;
  function open() {
    cache.previewRecord('club_meetings', meeting);
    navigation.navigate('ClubMeeting', { clubId: club_id, id });
  }
  return (
    <ItemCard
      title={topic || cancel_reason}
      facts={dotted(show.fullDay(date), photo_urls.length > 0 && t('log.photoCount', { count: photo_urls.length }))}
      status={cancelled ? { label: t('log.cancelled'), tone: 'plain' } : null}
      onPress={open}
    />
  );
}

/** A meeting in full, with one member's mark if given. */
export function MeetingStory({ meeting, clubName, mark }: { meeting: ClubMeeting; clubName?: string; mark?: Mark }) {
  const { t, show } = useWords('clubs');
  const { date, topic, notes, cancelled, cancel_reason, photo_urls } = meeting;
  const body = cancelled ? topic && cancel_reason : notes;
  return (
    <ItemCard
      title={topic || cancel_reason}
      facts={dotted(clubName, show.fullDay(date))}
      status={
        cancelled
          ? { label: t('log.cancelled'), tone: 'plain' }
          : mark && { label: t(`common:marks.${mark}`), tone: MARK_TONES[mark] }
      }
    >
      {body ? <Text>{body}</Text> : null}
      {!cancelled && <FileTiles paths={photo_urls} />}
    </ItemCard>
  );
}
