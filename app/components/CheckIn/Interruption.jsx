import { useEffect } from 'react';
import { AccessibilityInfo, Text, View } from 'react-native';
import { useDoorWords } from '../../hooks/door/useDoorWords';
import { Banner, Button, Sheet } from '../common';

export default function Interruption({ checkIn }) {
  const words = useDoorWords(checkIn);
  const { t, why } = words;
  const { entry, reason, failure, busy, close, keep, undo } =
    checkIn.interruption;
  const kind = reason ? 'late' : 'unsettled';
  const title = t(`${kind}.title`);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <Sheet title={title} onClose={close}>
      {reason && <Banner tone="bad" icon="hand-left" text={why(reason)} />}
      <View className="gap-1 rounded-xl bg-card p-4">
        <Text className="text-2xl font-bold text-ink">
          {words.whose(entry)}
        </Text>
        <Text className="text-lg text-ink">{words.what(entry)}</Text>
        <Text className="text-base text-muted">
          {words.when(entry.action.at)}
        </Text>
      </View>
      <Text className="text-base text-ink">{t(`${kind}.hint`)}</Text>
      {failure && <Banner tone="bad" text={why(failure)} />}
      {entry.action.kind !== 'undo' && (
        <Button
          look="outlined"
          label={t(`${kind}.undo`)}
          disabled={busy}
          onPress={undo}
        />
      )}
      <Button label={t(`${kind}.keep`)} disabled={busy} onPress={keep} />
    </Sheet>
  );
}
