import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { errorsOf, stepsOf } from '../../utils/eventForm';
import { errorText } from '../../utils/toast';
import { Banner, Button } from '../common';
import { labelKeyOf, rowNameOf } from './Field';

const MAX_NAMED = 3;

function complaint(t, failure, errors) {
  if (!failure) return null;
  const wasAboutFields = Object.keys(errorsOf(failure.fields)).length > 0;
  if (!wasAboutFields) return errorText(failure);
  const names = Object.keys(errors).map(path => {
    const [list, at] = stepsOf(path);
    const label = t(labelKeyOf(path));
    return at ? `${label} (${rowNameOf(t, list, Number(at))})` : label;
  });
  if (names.length === 0) return null;
  if (failure.word !== 'malformed') return errorText(failure);
  return t(names.length > MAX_NAMED ? 'checkMore' : 'check', {
    fields: names.slice(0, MAX_NAMED).join(', '),
    more: names.length - MAX_NAMED,
  });
}

export default function SaveBar({ saving, errors, isWaiting }) {
  const { t } = useTranslation('editor');
  const { status, savingAs, failure, saveAs } = saving;
  const text = complaint(t, failure, errors);
  const saves = as => ({
    busy: savingAs === as,
    disabled: isWaiting || Boolean(savingAs && savingAs !== as),
    className: 'flex-1',
    onPress: () => saveAs(as),
  });
  return (
    <>
      {text && <Banner tone="bad" text={text} />}
      <View className="flex-row gap-3">
        {status === 'draft' && (
          <Button look="outlined" label={t('saveDraft')} {...saves('draft')} />
        )}
        <Button
          label={t(status === 'draft' ? 'publish' : 'common:save')}
          {...saves('published')}
        />
      </View>
    </>
  );
}
