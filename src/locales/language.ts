import { APP_LANGUAGES, type Language } from '@rehal/domain';
import { getLocales } from 'expo-localization';
import { deviceSlot } from '../utils/deviceSlot';

export const chosenLanguage = deviceSlot<Language>('language');

export const deviceLanguage = (): Language =>
  APP_LANGUAGES.find((code) => code === getLocales()[0].languageCode) ?? 'id';

export const storedLanguage = async (): Promise<Language> => (await chosenLanguage.read()) ?? deviceLanguage();
