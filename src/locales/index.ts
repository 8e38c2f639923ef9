import type { Language, ProblemData, Reason } from '@rehal/domain';
import { createInstance } from 'i18next';
import { accounts } from './accounts';
import { agenda } from './agenda';
import { announcements } from './announcements';
import { assignments } from './assignments';
import { attendance } from './attendance';
import { calendar } from './calendar';
import { clubs } from './clubs';
import { common } from './common';
import { documents } from './documents';
import { enrolment } from './enrolment';
import { finance } from './finance';
import { grades } from './grades';
import { home } from './home';
import { memorization } from './memorization';
import { notifications } from './notifications';
import { records } from './records';
import { school } from './school';
import { chosenLanguage, deviceLanguage, storedLanguage } from './language';

const topics = {
  accounts,
  agenda,
  announcements,
  assignments,
  attendance,
  calendar,
  clubs,
  common,
  documents,
  enrolment,
  finance,
  grades,
  home,
  memorization,
  notifications,
  records,
  school,
};

export type Topic = keyof typeof topics;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in Topic]: (typeof topics)[Name]['id'] } & { errors: Record<Reason, string> };
  }
}

/** Each reason's cause and one action. A reason without its sentence does not compile. */
const errorsIn = (language: Language): Record<Reason, string> => ({
  ...common[language].errors,
  ...accounts[language].errors,
  ...agenda[language].errors,
  ...announcements[language].errors,
  ...assignments[language].errors,
  ...attendance[language].errors,
  ...calendar[language].errors,
  ...clubs[language].errors,
  ...documents[language].errors,
  ...enrolment[language].errors,
  ...finance[language].errors,
  ...grades[language].errors,
  ...memorization[language].errors,
  ...notifications[language].errors,
  ...records[language].errors,
  ...school[language].errors,
});

const stringsIn = (language: Language) => ({
  ...Object.fromEntries(Object.entries(topics).map(([name, strings]) => [name, strings[language]])),
  errors: errorsIn(language),
});

export const STRINGS = { id: stringsIn('id'), en: stringsIn('en') };
export const LANGUAGE_NAMES: Record<Language, string> = { id: 'Indonesia', en: 'English' };

export const i18n = createInstance();
void i18n.init({
  resources: STRINGS,
  lng: deviceLanguage(),
  fallbackLng: 'id',
  defaultNS: 'common',
  initAsync: false,
  // React draws text as text.
  interpolation: { escapeValue: false },
});

export const explain = ({ reason, facts }: ProblemData): string => i18n.t(reason, { ns: 'errors', replace: facts });

export const restoreLanguage = async () => i18n.changeLanguage(await storedLanguage());

export async function switchLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await chosenLanguage.write(language);
}
