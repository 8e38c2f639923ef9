import type { SchoolAnnouncement } from '@rehal/domain';
import { Card, dotted, Line, Pill, Stack, Text } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { useCache } from '../../services/reads';
import { useAudienceText } from './useAudienceText';

export function AnnouncementTeaser({ announcement }: { announcement: SchoolAnnouncement }) {
  const { t, show } = useWords('announcements');
  const formatAudience = useAudienceText();
  const navigation = useNavigator();
  const cache = useCache();
  const { id, title, body, pinned, published_at, attachment_url } = announcement;
  const audience = formatAudience(announcement);
  function open() {
    cache.previewRecord('announcements', announcement);
    navigation.navigate('OneAnnouncement', { id });
  }
  return (
    <Card onPress={open}>
      <Stack gap="xs">
        <Line>
          <Text kind="strong" grow>
            {title}
          </Text>
          {pinned && <Pill label={t('pinned')} tone="waiting" />}
        </Line>
        <Text numberOfLines={2}>{body.replace(/\s+/g, ' ')}</Text>
        <Text kind="small" ink="muted">
          {dotted(show.instant(published_at), attachment_url && t('common:files.attachment'))}
        </Text>
        <Text kind="small" ink="muted" numberOfLines={1}>
          {dotted(audience.roles, audience.classes)}
        </Text>
      </Stack>
    </Card>
  );
}
