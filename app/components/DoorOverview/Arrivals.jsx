import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { formatDay, formatDayAndTime, formatTime } from '../../utils/dates';
import BarChart from './BarChart';
import Disclosure from './Disclosure';

const DAY_MINUTES = 1440;

function barLength(t, minutes) {
  if (minutes < 60) return t('arrivals.minutes', { count: minutes });
  if (minutes < DAY_MINUTES)
    return t('arrivals.hours', { count: minutes / 60 });
  return t('arrivals.days', { count: minutes / DAY_MINUTES });
}

function timeFormat({ minutes, bars }) {
  if (minutes >= DAY_MINUTES) return formatDay;
  return bars.length * minutes > DAY_MINUTES ? formatDayAndTime : formatTime;
}

function Chart({ arrivals, timezone }) {
  const { t } = useTranslation('overview');
  const { bars, minutes } = arrivals;
  const timeOf = bar => timeFormat(arrivals)(bar.at, timezone);
  const peak = bars.reduce((top, bar) => (bar.count > top.count ? bar : top));
  const length = barLength(t, minutes);
  const [from, to] = [timeOf(bars[0]), timeOf(bars.at(-1))];

  return (
    <>
      <Text className="text-base text-ink">
        {t('arrivals.peak', { count: peak.count, length, time: timeOf(peak) })}
      </Text>
      <BarChart
        label={t('arrivals.chart', { length, from, to })}
        values={bars.map(bar => bar.count)}
        from={from}
        to={to}
      />
      <Disclosure label={t('arrivals.list')}>
        {bars.map(bar => (
          <View key={bar.at} accessible className="flex-row gap-3">
            <Text className="flex-1 text-base text-ink">{timeOf(bar)}</Text>
            <Text className="text-base font-semibold text-ink">
              {t('number', { value: bar.count })}
            </Text>
          </View>
        ))}
      </Disclosure>
    </>
  );
}

export default function Arrivals({ arrivals, timezone }) {
  const { t } = useTranslation('overview');
  return (
    <>
      {arrivals.bars.length > 0 ? (
        <Chart arrivals={arrivals} timezone={timezone} />
      ) : (
        <Text className="text-base text-muted">{t('arrivals.none')}</Text>
      )}
      {arrivals.outside > 0 && (
        <Text className="text-sm text-muted">
          {t('arrivals.outside', { count: arrivals.outside })}
        </Text>
      )}
    </>
  );
}
