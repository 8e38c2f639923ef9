import { Notice } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { isUnsent, OLD_DRAFT_DAYS } from '../../services/agenda/drafts/draft';
import { useDesk } from '../../services/agenda/useDesk';
import { useIsOldDraft } from './status';

/** Shows the most urgent reminder on a teacher's Home: failed submits, then old drafts, then any draft. */
export function UnsentAgenda() {
  const { t } = useWords('agenda');
  const navigation = useNavigator();
  const isOldDraft = useIsOldDraft();
  const drafts = Object.values(useDesk().data?.drafts ?? {}).filter(isUnsent);
  const failedCount = drafts.filter(({ status }) => status === 'failed').length;
  const oldCount = drafts.filter(isOldDraft).length;
  const draftCount = drafts.filter(({ status }) => status === 'draft').length;
  const action = { label: t('review'), onPress: () => navigation.navigate('Agenda') };

  if (failedCount > 0) return <Notice tone="bad" text={t('home.failed', { count: failedCount })} action={action} />;
  if (oldCount > 0) return <Notice text={t('home.old', { count: oldCount, days: OLD_DRAFT_DAYS })} action={action} />;
  if (draftCount > 0) return <Notice tone="neutral" text={t('home.draft', { count: draftCount })} action={action} />;
  return null;
}
