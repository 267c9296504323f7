import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEditing } from '../../hooks/editor/useEventForm';
import { Button, Picture } from '../common';
import { Fault } from './Field';

export default function Cover({ url, upload }) {
  const { t } = useTranslation('editor');
  const { set } = useEditing();
  return (
    <View className="gap-3">
      {url && (
        <Picture
          url={url}
          label={t('fields.coverUrl')}
          className="aspect-video w-full rounded-xl bg-page"
        />
      )}
      <View className="flex-row gap-3">
        <Button
          small
          look="outlined"
          icon="image-outline"
          label={t(url ? 'cover.change' : 'cover.add')}
          busy={upload.isPending}
          className="flex-1"
          onPress={upload.mutate}
        />
        {url && (
          <Button
            small
            look="plain"
            label={t('rows.remove')}
            aria-label={t('cover.remove')}
            onPress={() => set('coverUrl', null)}
          />
        )}
      </View>
      <Fault path="coverUrl" />
    </View>
  );
}
