import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { Button, Empty, Screen } from '../common';

/** A whole page in place of the door. Without an `icon` it is a wait. */
export default function Notice({ icon, title, hint, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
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
        <View className="grow justify-center">
          <ActivityIndicator
            size="large"
            color={colors.ink}
            aria-label={t('loading')}
          />
        </View>
      )}
    </Screen>
  );
}
