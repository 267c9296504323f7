import { useTranslation } from 'react-i18next';
import { LOCALES } from '../../../rules/accounts';
import { useLanguage } from '../../hooks/account/useLanguage';
import { Choices, Section } from '../common';

export default function Language() {
  const { t } = useTranslation('account');
  const [language, choose] = useLanguage();
  return (
    <Section icon="language-outline" title={t('profile.language')}>
      <Choices
        label={t('profile.language')}
        options={LOCALES.map(lng => ({
          value: lng,
          label: t('profile.languageName', { lng }),
        }))}
        value={language}
        onChange={choose}
      />
    </Section>
  );
}
