import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { LOCALES } from '../../../rules/accounts';
import i18next from '../../locales';
import {
  preferencesChanged,
  selectPreferences,
} from '../../redux/preferencesSlice';
import { selectUser } from '../../redux/sessionSlice';
import { setPageLanguage } from '../../services/device/pageLanguage';

/**
 * The language in use, and its setter. It follows the device until it is
 * chosen; then it is the account's, on every device.
 */
export function useLanguage() {
  const dispatch = useDispatch();
  const { language: chosenHere, isLanguageSent } =
    useSelector(selectPreferences);
  const user = useSelector(selectUser);
  const ofDevice = useLocales()
    .map(({ languageCode }) => languageCode)
    .find(code => LOCALES.includes(code));
  const isUnsent = Boolean(chosenHere) && !isLanguageSent;
  const ofAccount = user?.localeChosen && !isUnsent ? user.locale : undefined;
  const choose = language =>
    dispatch(preferencesChanged({ language, isLanguageSent: false }));
  return [ofAccount ?? chosenHere ?? ofDevice ?? LOCALES[0], choose, isUnsent];
}

export function useAppliedLanguage() {
  const [language] = useLanguage();
  useLayoutEffect(() => {
    i18next.changeLanguage(language);
    setPageLanguage(language);
  }, [language]);
}
