import type { ClubMeeting, Mark } from '@rehal/domain';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { Button, dotted, ItemCard, MARK_TONES, Text } from '../../components';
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

/** `meetings` is sorted newest first. */
export const findLatestPhotoMeetingId = (meetings: readonly ClubMeeting[] = []): string | undefined =>
  meetings.find(({ cancelled, photo_urls }) => !cancelled && photo_urls.length > 0)?.id;

function MeetingPhotos({ paths, isDeferred }: { paths: string[]; isDeferred: boolean }) {
  const { t } = useWords('clubs');
  const [isRequested, setRequested] = useState(false);
  if (!isDeferred || isRequested) return <FileTiles paths={paths} />;
  return (
    <Button
      kind="soft"
      size="compact"
      icon={Images}
      label={t('log.showPhotos', { count: paths.length })}
      onPress={() => setRequested(true)}
    />
  );
}

interface MeetingCardProps {
  meeting: ClubMeeting;
  clubName?: string;
  /** One member's mark at this meeting. */
  mark?: Mark;
  /** Downloads the photos only after a tap. A timeline page can reference 50 full-size photos. */
  defersPhotos?: boolean;
}

export function MeetingCard({ meeting, clubName, mark, defersPhotos = false }: MeetingCardProps) {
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
      {!cancelled && photo_urls.length > 0 && <MeetingPhotos paths={photo_urls} isDeferred={defersPhotos} />}
    </ItemCard>
  );
}
