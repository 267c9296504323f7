import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useMarkFlag } from '../../hooks/overview/useDoorOverview';
import { formatDay, formatDayAndTime, formatTime } from '../../utils/dates';
import { Badge, Button } from '../common';

export default function Flag({ event, flag, now }) {
  const { t } = useTranslation('overview');
  const mark = useMarkFlag(event.id);
  const { id, kind, reason, handled, checkedInAt } = flag;
  const dayOf = time => formatDay(time, event.timezone);
  const timeOf = time =>
    (dayOf(time) === dayOf(now) ? formatTime : formatDayAndTime)(
      time,
      event.timezone,
    );
  const unnamed = flag.isFormerHolder ? 'formerHolder' : 'erasedHolder';
  const holder =
    flag.holderName || t(`flags.${flag.ticketId ? unnamed : 'noTicket'}`);
  // A second payment breaks the same rule as a second entry, in other words.
  const cause =
    kind === 'pay' && reason === 'duplicate' ? 'paid_twice' : reason;
  const item = [flag.itemName ?? t('flags.unknownItem'), flag.variantName];
  const action = t(handled ? 'flags.reopen' : 'flags.markHandled');

  return (
    <View className="gap-2 rounded-xl bg-card p-3">
      <Badge
        tone={handled ? 'neutral' : 'caution'}
        label={t(`flags.reasons.${cause}`)}
      />
      <View>
        <Text className="text-lg font-semibold text-ink">{holder}</Text>
        {flag.ticketId && (
          <Text className="text-sm text-muted">
            {[flag.levelName, flag.holderEmail].filter(Boolean).join(' · ')}
          </Text>
        )}
      </View>
      <Text className="text-base text-ink">
        {t(`flags.did.${kind}`, {
          name: flag.byName || t('someone'),
          time: timeOf(flag.at),
          amount: flag.count,
          item: item.filter(Boolean).join(' '),
        })}
        {Boolean(flag.stationName) && ` · ${flag.stationName}`}
      </Text>
      <Text className="text-base text-muted">
        {t(`flags.why.${cause}`, {
          name: flag.checkedInByName || t('someone'),
          time: checkedInAt ? timeOf(checkedInAt) : '',
        })}
      </Text>
      <Button
        small
        look="outlined"
        icon={handled ? 'arrow-undo' : 'checkmark'}
        label={action}
        aria-label={`${action}: ${holder}`}
        busy={mark.isPending}
        onPress={() => mark.mutate({ id, handled: !handled })}
      />
    </View>
  );
}
