import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../common';

export default function Actions({ eventId, secret, mayEdit, mayRegister }) {
  const { t } = useTranslation('discover');
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-3">
      {mayEdit && (
        <Button
          look="outlined"
          label={t('event.edit')}
          className="grow"
          onPress={() => navigation.navigate('EventEditor', { eventId })}
        />
      )}
      {mayRegister && (
        <Button
          label={t('event.register')}
          className="shrink grow-[2]"
          onPress={() =>
            navigation.navigate('Registration', {
              eventId,
              ...(secret && { secret }),
            })
          }
        />
      )}
    </View>
  );
}
