import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useColors } from '../../hooks/common/useColors';
import { errorText } from '../../utils/toast';
import Button from './Button';
import Empty from './Empty';

/** What a query shows until it has data: a spinner, or a retry prompt. */
export default function Pending({ query, onRetry = query.refetch }) {
  const { t } = useTranslation();
  const colors = useColors();
  if (query.isError && !query.isFetching) {
    return (
      <Empty icon="cloud-offline-outline" title={errorText(query.error)}>
        <Button small label={t('retry')} onPress={onRetry} />
      </Empty>
    );
  }
  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator
        size="large"
        color={colors.ink}
        aria-label={t('loading')}
      />
    </View>
  );
}
