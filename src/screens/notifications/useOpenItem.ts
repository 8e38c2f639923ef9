import { CommonActions } from '@react-navigation/native';
import { inboxWords, type InboxItem } from '@rehal/domain';
import { useQueryClient } from '@tanstack/react-query';
import { askUser } from '../../components';
import { useSession } from '../../context/session';
import { useWords } from '../../hooks/useWords';
import { INBOX_TARGETS } from '../../navigation/routes';
import { useNavigator } from '../../navigation/types';
import { rereadOwnAccount } from '../../services/accounts/signIn';
import { useMarkRead } from '../../services/notifications/inbox';

/** Opens an inbox item's record, as the role and for the child that it concerns. */
export function useOpenItem() {
  const { t, language } = useWords('common');
  const { account, switchTo } = useSession();
  const navigation = useNavigator();
  const client = useQueryClient();
  const markRead = useMarkRead();

  return (item: InboxItem) => {
    // A notification can outlast its owner's session on a shared phone.
    if (item.user_id !== account.id) return;
    if (!item.read) {
      markRead(item);
      // News means that what is cached is behind.
      void client.invalidateQueries({ refetchType: 'none' });
      rereadOwnAccount();
    }
    switchTo({ ...(item.role && { role: item.role }), ...(item.student_id && { studentId: item.student_id }) });
    const [name, params] = INBOX_TARGETS[item.target_type]?.(item) ?? [];
    if (name) navigation.dispatch(CommonActions.navigate(name, params));
    else void askUser({ ...inboxWords(item, language), confirm: t('close'), cancel: null });
  };
}
