import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Empty, Pending, Screen } from '../common';

/** A whole page in place of the door. Without an `icon` it is a wait. */
export default function Notice({ icon, title, hint, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      footer={
        <>
          {children}
          <Button
            look="outlined"
            label={t('goBack')}
            onPress={() => navigation.popTo('Tabs')}
          />
        </>
      }
    >
      {icon ? (
        <Empty icon={icon} title={title} hint={hint} />
      ) : (
        <Pending query={{}} />
      )}
    </Screen>
  );
}
