import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useImport } from '../../hooks/guests/useImport';
import { errorText } from '../../utils/toast';
import { Banner, Button, Empty, Meter, Pending, Screen } from '../common';
import Lines from './Lines';
import Preview, { describeProblem, totalOf } from './Preview';

function Progress({ progress }) {
  const { t } = useTranslation('guests');
  const { done = 0, total = 0 } = progress ?? {};
  const text = total ? t('import.progress', progress) : t('import.reading');
  return (
    <Screen>
      <Empty
        icon="cloud-upload-outline"
        title={text}
        hint={t('import.patience')}
      >
        <View
          role="progressbar"
          aria-label={t('import.title')}
          aria-valuemin={0}
          aria-valuemax={total || 1}
          aria-valuenow={done}
          className="w-full"
        >
          <Meter part={done} whole={total} />
        </View>
      </Empty>
    </Screen>
  );
}

function Outcome({ outcome }) {
  const { t } = useTranslation('guests');
  const { goBack } = useNavigation();
  const counts = { ...outcome, leftOut: totalOf(outcome.problemCounts) };
  const said = ['added', 'updated', 'cancelled', 'leftOut']
    .filter(key => counts[key] > 0)
    .map(key => t(`import.outcome.${key}`, { count: counts[key] }));
  return (
    <Screen footer={<Button label={t('filters.show')} onPress={goBack} />}>
      <Empty
        icon="checkmark-circle-outline"
        title={said[0] ?? t('import.nothing')}
        hint={said.slice(1).join(' · ') || undefined}
      />
      <Lines rows={outcome.problems} describe={describeProblem} />
    </Screen>
  );
}

function ImportButton({ list }) {
  const { t } = useTranslation('guests');
  const { choices, importing, preview } = list;
  const { added, updated, refunded, problems } = preview.data;
  const cancelled = choices.cancelRefunded ? refunded : 0;
  const [deed, count] =
    Object.entries({ added, updated, cancelled }).find(([, n]) => n > 0) ?? [];
  const isBlocked = problems.length > 0 && !choices.skipProblems;
  let label = deed ? t(`import.go.${deed}`, { count }) : t('import.nothing');
  if (isBlocked) label = t('import.blocked');
  return (
    <>
      {importing.isError && (
        <Banner
          tone="bad"
          text={`${errorText(importing.error)} ${t('import.retryHint')}`}
        />
      )}
      <Button
        label={label}
        busy={preview.isFetching}
        disabled={isBlocked || !deed}
        onPress={importing.mutate}
      />
    </>
  );
}

/** A chosen list's preview, then its import. `onChange` asks for another list. */
export default function Review({ event, source, onChange }) {
  const { t } = useTranslation('guests');
  const list = useImport(event, source);
  const { preview, importing } = list;
  if (importing.isPending) return <Progress progress={list.progress} />;
  if (importing.isSuccess) return <Outcome outcome={importing.data} />;
  const isBadFile = [413, 422].includes(preview.error?.status);
  const isShown = preview.data && !preview.isError;
  return (
    <Screen footer={isShown && <ImportButton list={list} />}>
      <View className="flex-row items-center">
        <Text
          numberOfLines={2}
          className="flex-1 text-lg font-semibold text-ink"
        >
          {source.name ?? t('import.pasted')}
        </Text>
        <Button
          small
          look="plain"
          label={t('import.change')}
          onPress={onChange}
        />
      </View>
      {isBadFile && (
        <Empty icon="document-outline" title={errorText(preview.error)} />
      )}
      {isShown && <Preview event={event} list={list} />}
      {!isShown && !isBadFile && <Pending query={preview} />}
    </Screen>
  );
}
