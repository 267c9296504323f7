import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Badge, Icon, IconButton, STATUS_TONES, Tappable } from '../common';
import Details from './Details';

export default function Attendee({
  event,
  attendee,
  isSelected,
  onSelect,
  isOpen,
  onOpen,
}) {
  const { t } = useTranslation('guests');
  const { holderEmail, levelName, status, paymentStatus, answers } = attendee;
  const name = attendee.holderName || t('attendees.erased');
  const answered = event.questions.map(({ id }) => answers[id]).filter(Boolean);
  const isUnpaid = paymentStatus === 'pending' && status !== 'cancelled';
  const lines = isOpen ? undefined : 1;
  return (
    <View className="rounded-xl bg-card">
      <View className="flex-row items-start">
        <IconButton
          role="checkbox"
          aria-checked={isSelected}
          icon={isSelected ? 'checkbox' : 'square-outline'}
          color={isSelected ? 'accent' : 'muted'}
          label={t('payments.select', { name })}
          onPress={onSelect}
        />
        <Tappable
          role="button"
          aria-expanded={isOpen}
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
              {[levelName, holderEmail].filter(Boolean).join(' · ')}
            </Text>
            {!isOpen && answered.length > 0 && (
              <Text numberOfLines={1} className="text-sm text-ink">
                {answered.join(' · ')}
              </Text>
            )}
            <View className="flex-row flex-wrap items-center gap-2 pt-1">
              <Badge
                tone={STATUS_TONES[status]}
                label={t(`attendees.status.${status}`)}
              />
              {isUnpaid ? (
                <Badge tone="caution" label={t('payments.pending.label')} />
              ) : (
                <Text className="text-sm text-muted">
                  {t(`payments.${paymentStatus}.label`)}
                </Text>
              )}
            </View>
          </View>
          <Icon
            name={isOpen ? 'chevron-up' : 'chevron-down'}
            color="muted"
            size={20}
          />
        </Tappable>
      </View>
      {isOpen && <Details event={event} attendee={attendee} />}
    </View>
  );
}
