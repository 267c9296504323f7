import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { LOCALES } from '../../../rules/accounts';
import i18next from '../../locales';
import { setPageLanguage } from '../../services/device/pageLanguage';
import { usePreference } from '../common/usePreference';

/** The language in use, and its setter. It follows the device until chosen. */
export function useLanguage() {
  const [chosen, choose] = usePreference('language');
  const ofDevice = useLocales()
    .map(({ languageCode }) => languageCode)
    .find(code => LOCALES.includes(code));
  return [chosen ?? ofDevice ?? LOCALES[0], choose];
}

export function useAppliedLanguage() {
  const [language] = useLanguage();
  useLayoutEffect(() => {
    i18next.changeLanguage(language);
    setPageLanguage(language);
  }, [language]);
}
