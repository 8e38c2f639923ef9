import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Send from 'lucide-react-native/icons/send';
import { Button, Notice, ProblemNotice, Text, type Press } from '../../components';
import { useWords } from '../../hooks/useWords';
import type { AgendaDraft } from '../../services/agenda/drafts/draft';

interface Props {
  draft: AgendaDraft | undefined;
  isUnsaved: boolean;
  hasFieldErrors: boolean;
  wasSubmitted: boolean;
  onSend: Press;
}

/** Submit stays on while offline: a failed entry is kept, and Home reminds the teacher of it. */
export function SendBar({ draft, isUnsaved, hasFieldErrors, wasSubmitted, onSend }: Props) {
  const { t } = useWords('agenda');
  const hasFailed = draft?.status === 'failed';

  // One at a time, so that the fields keep their room above the keyboard.
  function notice() {
    if (hasFieldErrors && !isUnsaved) return <Notice tone="bad" text={t('common:checkFields')} />;
    return <ProblemNotice problem={isUnsaved ? { reason: 'device-full' } : draft?.error} />;
  }

  function label() {
    if (hasFailed) return t('common:retry');
    if (draft?.status !== 'sending') return t(wasSubmitted ? 'sendAgain' : 'send');
    const total = draft.entry.photo_urls.length;
    const left = draft.local_photo_paths.length;
    return left > 0 ? t('sendingPhoto', { number: total - left + 1, total }) : t('sendingEntry');
  }

  return (
    <>
      {notice()}
      <Button icon={hasFailed ? RotateCw : Send} label={label()} busy={draft?.status === 'sending'} onPress={onSend} />
      {!isUnsaved && (
        <Text kind="small" ink="muted" center>
          {t(draft ? 'kept' : 'keepsItself')}
        </Text>
      )}
    </>
  );
}
