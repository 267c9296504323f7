import { Text, View } from 'react-native';
import { useDoorWords } from '../../hooks/door/useDoorWords';
import { Button, Icon, TONES, Tappable } from '../common';

const ICONS = {
  handout: 'gift',
  exit: 'exit',
  pay: 'cash',
  register: 'person-add',
};

function markOf({ action, flag, undone, pending }) {
  if (undone) return { tone: 'neutral', icon: 'arrow-undo' };
  if (flag) return { tone: 'bad', icon: 'flag' };
  if (pending) return { tone: 'neutral', icon: 'cloud-upload' };
  return { tone: 'good', icon: ICONS[action.kind] ?? 'enter' };
}

/**
 * One action in a log. With `onOpen` it stands among other tickets' actions,
 * so it names its holder and leads to their card.
 */
export default function EntryRow({ entry, meaning, busy, onUndo, onOpen }) {
  const words = useDoorWords();
  const { t } = words;
  const { action, flag, undone, pending, here } = entry;
  const { tone, icon } = markOf(entry);
  const title = [onOpen && words.whose(entry), words.what(entry)]
    .filter(Boolean)
    .join(' · ');
  const station =
    entry.stationName !== null && words.station({ name: entry.stationName });
  const Body = onOpen ? Tappable : View;
  return (
    <View className="flex-row items-center gap-2 rounded-xl bg-card pr-2">
      <Body
        {...(onOpen && {
          role: 'button',
          meaning,
          onPress: () => onOpen(entry.ref),
        })}
        className={`flex-1 flex-row items-center gap-3 py-2 pl-3 ${onOpen ? 'active:opacity-60' : ''}`}
      >
        <View
          className={`h-9 w-9 items-center justify-center rounded-full ${TONES[tone].fill}`}
        >
          <Icon name={icon} size={20} color={TONES[tone].color} />
        </View>
        <View className="flex-1">
          {onOpen && (
            <Text numberOfLines={2} className="text-base font-bold text-ink">
              {words.whose(entry)}
            </Text>
          )}
          <Text
            numberOfLines={2}
            className={`text-base ${onOpen ? '' : 'font-semibold'} ${undone ? 'text-muted line-through' : 'text-ink'}`}
          >
            {words.what(entry)}
          </Text>
          {entry.isFormerHolder && !onOpen && (
            <Text className="text-sm text-muted">{words.whose(entry)}</Text>
          )}
          {Boolean(flag) && !undone && (
            <Text className="text-sm font-bold text-danger">
              {t(`overview:flags.reasons.${flag}`)}
            </Text>
          )}
          <Text className="text-sm text-muted">{words.when(action.at)}</Text>
          {station && (
            <Text numberOfLines={1} className="text-sm text-muted">
              {station}
            </Text>
          )}
          <Text className="text-sm text-muted">
            {pending
              ? t('entry.pending')
              : words.who({ byName: action.byName, here })}
          </Text>
        </View>
      </Body>
      {undone ? (
        <Text className="px-2 text-base text-muted">{t('entry.undone')}</Text>
      ) : (
        <Button
          small
          look="outlined"
          label={t('buttons.undo')}
          aria-label={t('buttons.undoWhat', { what: title })}
          meaning={meaning}
          disabled={busy}
          onPress={() => onUndo(entry)}
        />
      )}
    </View>
  );
}
