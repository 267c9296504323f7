import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import {
  PAYMENT_STATUSES,
  TICKET_STATUSES,
} from '../../../rules/registrations';
import { Button, Choices, Sheet, Toggle } from '../common';

export default function FilterSheet({ event, list, onClose }) {
  const { t } = useTranslation('guests');
  const { filters, setFilters } = list;
  const change = name => value =>
    setFilters({ ...filters, [name]: value || undefined });
  // A ticket that is still valid is one whose holder has not arrived.
  const choices = {
    status: TICKET_STATUSES.map(value => ({
      value,
      label: t(`attendees.status.${value}`),
    })),
    paymentStatus: PAYMENT_STATUSES.map(value => ({
      value,
      label: t(`payments.${value}.label`),
    })),
    levelId: event.levels.map(({ id, name }) => ({ value: id, label: name })),
  };
  return (
    <Sheet title={t('filters.title')} onClose={onClose}>
      {Object.entries(choices).map(([name, options]) => (
        <View key={name} className="gap-1">
          <Text className="text-base text-muted">{t(`filters.${name}`)}</Text>
          <Choices
            wrap
            label={t(`filters.${name}`)}
            options={[{ label: t('filters.any') }, ...options]}
            value={filters[name]}
            onChange={change(name)}
          />
        </View>
      ))}
      {event.promoItems.length > 0 && (
        <Toggle
          label={t('filters.itemsOwed')}
          value={Boolean(filters.itemsOwed)}
          onChange={change('itemsOwed')}
        />
      )}
      <Button label={t('filters.show')} onPress={onClose} />
      {list.filterCount > 0 && (
        <Button
          small
          look="plain"
          label={t('filters.clear')}
          onPress={() => setFilters({})}
        />
      )}
    </Sheet>
  );
}
