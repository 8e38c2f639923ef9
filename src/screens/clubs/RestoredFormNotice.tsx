import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { Notice } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useOptionalRecord } from '../../services/reads';

interface Props {
  collection: 'clubs' | 'club_meetings' | 'club_achievements';
  recordId: string;
}

/**
 * For a create form that was restored from device storage. If the response to its save was lost, `recordId` already
 * exists, and reusing the form for another record would overwrite that one.
 */
export function RestoredFormNotice({ collection, recordId }: Props) {
  const { t } = useWords('clubs');
  const navigation = useNavigation();
  const route = useRoute();
  const isStored = Boolean(useOptionalRecord(collection, recordId).data);
  // Replacing the route triggers the form's leave guard, which confirms and then discards the restored values.
  const restartForm = () => navigation.dispatch(StackActions.replace(route.name, route.params));
  return (
    <Notice
      tone={isStored ? 'waiting' : 'neutral'}
      text={t(isStored ? 'restored.saved' : 'restored.unsaved')}
      action={{ label: t('restored.restart'), onPress: restartForm }}
    />
  );
}
