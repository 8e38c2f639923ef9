import { Notice } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { OLD_DRAFT_DAYS } from '../../services/agenda/drafts/draft';
import { useDesk } from '../../services/agenda/useDesk';
import { useIsOldDraft } from './status';

/** On a teacher's Home, while an entry has failed or a draft has been left for long. */
export function UnsentAgenda() {
  const { t } = useWords('agenda');
  const navigation = useNavigator();
  const drafts = Object.values(useDesk().data?.drafts ?? {});
  const failed = drafts.filter(({ status }) => status === 'failed').length;
  const old = drafts.filter(useIsOldDraft()).length;
  if (failed + old === 0) return null;
  return (
    <Notice
      tone={failed > 0 ? 'bad' : 'waiting'}
      text={failed > 0 ? t('home.failed', { count: failed }) : t('home.old', { count: old, days: OLD_DRAFT_DAYS })}
      action={{ label: t('review'), onPress: () => navigation.navigate('Agenda') }}
    />
  );
}
