import { useTranslation } from 'react-i18next';
import { useHeart } from '../../hooks/events/useFavorites';
import IconButton from './IconButton';

export default function Heart({ event, favorite, className = '' }) {
  const { t } = useTranslation('discover');
  const [isOn, toggle] = useHeart(event.id, favorite);
  return (
    <IconButton
      icon={isOn ? 'heart' : 'heart-outline'}
      color={isOn ? 'accent' : 'ink'}
      label={t(isOn ? 'card.unsave' : 'card.save')}
      accessibilityHint={event.title}
      className={`bg-card ${className}`}
      onPress={toggle}
    />
  );
}
