import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import {
  answerOf,
  nameOf,
  owesPayment,
  paymentOf,
  priceOf,
  statusOf,
} from '../../utils/attendeeWords';
import { Badge, Icon, STATUS_TONES, Tappable } from '../common';
import Tick from './Tick';

/** A ticket's card on a phone. `children` are its details, while it is open. */
export default function Attendee({
  event,
  attendee,
  isSelected,
  onSelect,
  onOpen,
  children,
}) {
  const { t } = useTranslation('guests');
  const { id, holderEmail, levelName, reference, status } = attendee;
  const name = nameOf(attendee, t);
  const answered = event.questions
    .map(question => answerOf(attendee, question, t))
    .filter(Boolean);
  const isOpen = Boolean(children);
  const lines = isOpen ? undefined : 1;
  return (
    <View className="rounded-xl bg-card">
      <View className="flex-row items-start">
        <Tick
          className="h-12"
          label={t('selection.one', { name })}
          meaning={id}
          value={isSelected}
          onChange={onSelect}
        />
        <Tappable
          role="button"
          aria-expanded={isOpen}
          meaning={id}
          onPress={onOpen}
          className="flex-1 flex-row gap-2 py-3 pr-3 active:opacity-60"
        >
          <View className="flex-1 gap-0.5">
            <Text
              numberOfLines={lines}
              className="text-base font-semibold text-ink"
            >
              {name}
            </Text>
            <Text numberOfLines={lines} className="text-sm text-muted">
              {[levelName, reference, holderEmail].filter(Boolean).join(' · ')}
            </Text>
            {!isOpen && answered.length > 0 && (
              <Text numberOfLines={1} className="text-sm text-ink">
                {answered.join(' · ')}
              </Text>
            )}
            <View className="flex-row flex-wrap items-center gap-2 pt-1">
              <Badge
                tone={STATUS_TONES[status]}
                label={statusOf(attendee, t)}
              />
              {owesPayment(attendee) && (
                <Badge tone="caution" label={paymentOf(attendee, t)} />
              )}
              <Text numberOfLines={1} className="shrink text-sm text-muted">
                {(owesPayment(attendee) ? priceOf : paymentOf)(attendee, t)}
              </Text>
            </View>
          </View>
          <Icon
            name={isOpen ? 'chevron-up' : 'chevron-down'}
            color="muted"
            size={20}
          />
        </Tappable>
      </View>
      {children}
    </View>
  );
}
