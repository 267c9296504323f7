import { useTranslation } from 'react-i18next';
import { itemName, itemTerms } from '../../utils/ticketWords';
import { Section } from '../common';
import Fact from './Fact';

export default function Items({ ticket: { items = [], stations = [] } }) {
  const { t } = useTranslation('tickets');
  if (items.length === 0) return null;
  return (
    <Section icon="gift-outline" title={t('items.title')}>
      {items.map(item => (
        <Fact
          key={item.id}
          icon={item.left > 0 ? 'ellipse-outline' : 'checkmark-circle'}
          color={item.left > 0 ? 'muted' : 'good'}
          title={itemName(item)}
          detail={itemTerms(item, stations)}
        />
      ))}
    </Section>
  );
}
