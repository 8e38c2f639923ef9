import { inboxWords } from '@rehal/domain';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { Card, Line, ListPage, Pill, RoundButton, Stack, Text } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useInbox, useReadInbox, useUnreadTotal } from '../../services/notifications/inbox';
import { useOpenItem } from './useOpenItem';

export function InboxPage() {
  const { t, show, language } = useWords('notifications');
  const inbox = useInbox();
  const unread = useUnreadTotal();
  const readAll = useReadInbox();
  const openItem = useOpenItem();
  const newest = inbox.data?.[0];
  return (
    <ListPage
      title={t('title')}
      subtitle={unread > 0 ? t('common:tabs.unread', { count: unread }) : newest && t('allRead')}
      actions={
        newest &&
        unread > 0 && (
          <RoundButton
            icon={CheckCheck}
            label={t('readAll')}
            busy={readAll.busy}
            needsNetwork
            onPress={() => readAll.run({ through: newest.created_at })}
          />
        )
      }
      read={inbox}
      empty={{ icon: Bell, title: t('empty'), hint: t('emptyHint') }}
      row={(item) => {
        const { title, body } = inboxWords(item, language);
        return (
          <Card onPress={() => openItem(item)}>
            <Stack gap="xs">
              <Line>
                <Text kind="strong" ink={item.read ? 'muted' : 'text'} grow>
                  {title}
                </Text>
                {!item.read && <Pill label={t('unread')} tone="good" />}
              </Line>
              <Text ink={item.read ? 'muted' : 'text'} numberOfLines={4}>
                {body}
              </Text>
              <Text kind="small" ink="muted">
                {show.instant(item.created_at)}
              </Text>
            </Stack>
          </Card>
        );
      }}
    />
  );
}
