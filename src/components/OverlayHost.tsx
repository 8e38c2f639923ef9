import { useEffect, useId } from 'react';
import { sharedValue, useShared } from '../utils/sharedValue';
import { openQuestion, openToast } from './overlays';
import { QuestionDialog } from './QuestionDialog';
import { ToastBar } from './ToastBar';

const hosts = sharedValue<string[]>([]);

/** iOS shows a modal only from inside the topmost one, so each sheet has a host too, and the newest host draws. */
export function OverlayHost() {
  const id = useId();
  useEffect(() => {
    hosts.set([...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter((other) => other !== id));
  }, [id]);
  const toast = useShared(openToast);
  const question = useShared(openQuestion);
  if (useShared(hosts).at(-1) !== id) return null;
  return (
    <>
      {toast && <ToastBar toast={toast} />}
      {question && <QuestionDialog question={question} />}
    </>
  );
}
