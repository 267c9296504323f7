import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Text } from 'react-native';
import { formatDayAndTime } from '../../utils/dates';
import { isWallTime, utcAsWall, wallAsUtc } from '../../../rules/wallTime';
import { Button, Icon, Sheet, Tappable } from '../common';

// The pickers run in UTC, which has every wall time exactly once.
const IN_UTC = { timeZoneName: 'UTC' };

const thisEvening = () => format(Date.now(), "yyyy-MM-dd'T19:00'");

// Android has no picker for both, so it asks for the day and then the time.
function askOnAndroid(start, onPicked) {
  const ask = (mode, value, then) =>
    DateTimePickerAndroid.open({
      ...IN_UTC,
      mode,
      value,
      onValueChange: (event, picked) => then(picked),
    });
  ask('date', start, day => ask('time', day, onPicked));
}

export default function WallTimeInput({ label, value, near, box, onChange }) {
  const { t, i18n } = useTranslation('editor');
  const [draft, setDraft] = useState(null);
  const isSet = isWallTime(value);
  const shown = isSet
    ? formatDayAndTime(wallAsUtc(value), 'UTC')
    : t('when.choose');

  const finish = picked => {
    setDraft(null);
    onChange(utcAsWall(picked));
  };
  const open = () => {
    const start = new Date(
      wallAsUtc([value, near].find(isWallTime) ?? thisEvening()),
    );
    if (Platform.OS === 'android') askOnAndroid(start, finish);
    else setDraft(start);
  };

  return (
    <>
      <Tappable
        role="button"
        aria-label={label}
        accessibilityValue={{ text: shown }}
        onPress={open}
        className={`flex-row items-center gap-3 active:opacity-60 ${box}`}
      >
        <Text className={`flex-1 text-lg ${isSet ? 'text-ink' : 'text-muted'}`}>
          {shown}
        </Text>
        <Icon name="calendar-outline" color="muted" />
      </Tappable>
      {draft && (
        <Sheet title={label} onClose={() => setDraft(null)}>
          <DateTimePicker
            {...IN_UTC}
            testID="picker"
            mode="datetime"
            display="inline"
            locale={i18n.resolvedLanguage}
            value={draft}
            onValueChange={(event, picked) => setDraft(picked)}
            style={{ alignSelf: 'center' }}
          />
          <Button label={t('when.done')} onPress={() => finish(draft)} />
        </Sheet>
      )}
    </>
  );
}
