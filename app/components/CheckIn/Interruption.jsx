import { useEffect } from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  ScrollView,
  Text,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDoorWords } from '../../hooks/door/useDoorWords';
import { Banner, Button } from '../common';
import Panel from './Panel';

/** No Modal: iOS cannot present one while the photo picker is up. */
export default function Interruption(props) {
  const { entry, reason, failure, busy, close, keep, undo } = props;
  const words = useDoorWords();
  const { t, why } = words;
  const kind = reason ? 'late' : 'unsettled';
  const title = t(`${kind}.title`);
  const meaning = entry.action.id;
  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title, meaning]);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      className="absolute inset-0 justify-end bg-black/60"
      style={{ paddingTop: useSafeAreaInsets().top + 24 }}
    >
      <Panel
        className="w-full max-w-2xl shrink self-center"
        title={title}
        onClose={close}
        footer={
          <>
            {entry.action.kind !== 'undo' && (
              <Button
                look="outlined"
                label={t(`${kind}.undo`)}
                meaning={meaning}
                disabled={busy}
                onPress={undo}
              />
            )}
            <Button
              label={t(`${kind}.keep`)}
              meaning={meaning}
              disabled={busy}
              onPress={keep}
            />
          </>
        }
      >
        <ScrollView tabIndex={0} contentContainerClassName="gap-3 px-3 pb-3">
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
        </ScrollView>
      </Panel>
    </View>
  );
}
