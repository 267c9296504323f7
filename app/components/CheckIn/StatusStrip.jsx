import { memo } from 'react';
import { Text, View } from 'react-native';
import { useDoorWords } from '../../hooks/door/useDoorWords';
import { useTick } from '../../hooks/common/useTick';
import { Icon } from '../common';

const Fact = memo(({ icon, text, warns = false }) => (
  <View
    className={`flex-row items-center gap-1 rounded-full px-2 py-1 ${warns ? 'bg-caution' : 'bg-raised'}`}
  >
    {icon && <Icon name={icon} size={16} color={warns ? 'night' : 'snow'} />}
    <Text
      className={`text-sm font-semibold ${warns ? 'text-night' : 'text-snow'}`}
    >
      {text}
    </Text>
  </View>
));

function Download({ label, loaded, total }) {
  const percent = total ? Math.min(100, Math.floor((loaded / total) * 100)) : 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      className="h-1.5 overflow-hidden rounded-full bg-raised"
    >
      <View className="h-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}

/** How far this phone can be trusted: its network, its list and its outbox. */
export default function StatusStrip({ status }) {
  const { t, ago } = useDoorWords();
  const { online, listComplete, loaded, total, syncedAt, waiting } = status;
  useTick();
  const list = listComplete
    ? t('status.listAge', { ago: ago(syncedAt) })
    : t(total ? 'status.listPart' : 'status.noList', { loaded, total });
  return (
    <View className="gap-2 px-2">
      <View className="flex-row flex-wrap justify-center gap-1">
        <Fact
          icon={online ? 'cloud-done' : 'cloud-offline'}
          text={t(online ? 'status.online' : 'status.offline')}
          warns={!online}
        />
        <Fact text={list} warns={!listComplete && !online} />
        <Fact
          text={t(waiting ? 'status.waiting' : 'status.allSent', { waiting })}
          warns={waiting > 0 && !online}
        />
        {status.flagged > 0 && (
          <Fact
            warns
            icon="flag"
            text={t('status.flagged', { count: status.flagged })}
          />
        )}
      </View>
      {!listComplete && (
        <Download label={t('status.download')} loaded={loaded} total={total} />
      )}
    </View>
  );
}
