import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { askUser } from '../../components';
import { useOnline } from '../../context/connection';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useWords } from '../../hooks/useWords';
import type { LessonRoster } from '../../services/attendance/roster';

/** Confirms leaving a roster with unsent marks. If they cannot be submitted now, they are kept instead of discarded. */
export function RosterLeaveGuard({ roster, isLocked }: { roster: LessonRoster; isLocked: boolean }) {
  const { t } = useWords('attendance');
  const navigation = useNavigation();
  const isOnline = useOnline();
  // `usePreventRemove` throws on a preloaded screen.
  const isFocused = useIsFocused();
  // A locked roster always keeps its marks, so that the teacher can report them to staff.
  const needsConfirmation = isFocused && roster.hasUnsent && !isLocked;
  // After a `stale` error the user may prefer the saved sheet, so discarding stays available.
  const hasSubmitFailed = roster.problem !== null && roster.problem.reason !== 'stale';
  const shouldKeepMarks = !isOnline || roster.isSending || hasSubmitFailed;

  useLeaveGuard(needsConfirmation && !shouldKeepMarks, { onDiscard: roster.discardUnsent });
  usePreventRemove(needsConfirmation && shouldKeepMarks, async ({ data }) => {
    const isConfirmed = await askUser({
      title: t('roster.later.title'),
      body: t('roster.later.body'),
      confirm: t('roster.later.confirm'),
      cancel: t('common:discard.keep'),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
  return null;
}
