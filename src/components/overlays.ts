import { Problem } from '@rehal/domain';
import { explain, i18n } from '../locales';
import { sharedValue } from '../utils/sharedValue';

interface Question {
  title: string;
  body?: string;
  confirm: string;
  /** Null for a message with one button. */
  cancel?: string | null;
  danger?: boolean;
}

export interface OpenQuestion extends Question {
  answer: (agreed: boolean) => void;
}

export interface Toast {
  text: string;
  action?: { label: string; onPress: () => unknown };
}

export const openQuestion = sharedValue<OpenQuestion | null>(null);
export const openToast = sharedValue<Toast | null>(null);

/** The app's one dialog. `Alert.alert` does nothing in a browser. */
export const askUser = (question: Question): Promise<boolean> =>
  new Promise((resolve) => {
    openQuestion.get()?.answer(false);
    openQuestion.set({
      ...question,
      answer(agreed) {
        openQuestion.set(null);
        resolve(agreed);
      },
    });
  });

/** A short confirmation that goes away by itself. */
export const toast = (text: string, action?: Toast['action']): void => openToast.set({ text, action });

export const confirmDiscard = (): Promise<boolean> =>
  askUser({
    title: i18n.t('discard.title'),
    body: i18n.t('discard.body'),
    confirm: i18n.t('discard.confirm'),
    cancel: i18n.t('discard.keep'),
    danger: true,
  });

export function showFailure(error: unknown): void {
  const problem = error instanceof Problem ? error : new Problem('app-fault');
  const title = i18n.t(problem.reason === 'not-authorized' ? 'refused' : 'notDone');
  void askUser({ title, body: explain(problem), confirm: i18n.t('close'), cancel: null });
}
