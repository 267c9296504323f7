import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { owesItems } from '../../utils/visit';
import { Button, IconButton } from '../common';

/** The names of the card's main action and of its second choice. */
function choicesFor(card, mode) {
  const owes = owesItems(card);
  if (mode !== 'items' && card.verdict === 'valid') {
    return owes ? ['checkInAndGiveAll', 'checkIn'] : ['checkIn'];
  }
  if (owes) return ['giveAll', 'next'];
  return mode !== 'items' && card.canAdmitUnverified
    ? ['next', 'admitUnverified']
    : ['next'];
}

export default function CardButtons({ checkIn, actions }) {
  const { t } = useTranslation('door');
  const { visit, mode, waitingScans, dismiss } = checkIn;
  const [main, second] = choicesFor(visit.card, mode);
  const next = waitingScans
    ? t('buttons.nextWaiting', { count: waitingScans })
    : t('buttons.next');
  const choice = name =>
    name === 'next'
      ? { label: next, onPress: dismiss }
      : { label: t(`buttons.${name}`), onPress: actions[name] };
  return (
    <View className="gap-2 p-3">
      {second && (
        <Button
          small
          look="outlined"
          disabled={visit.busy}
          {...choice(second)}
        />
      )}
      <View className="flex-row gap-2">
        {![main, second].includes('next') && (
          <View className="w-14 items-center justify-center">
            <IconButton
              icon="close"
              label={next}
              disabled={visit.busy}
              className="bg-line"
              onPress={dismiss}
            />
          </View>
        )}
        <Button
          className="flex-1"
          look={main === 'next' && !second ? 'outlined' : 'filled'}
          busy={visit.busy}
          {...choice(main)}
        />
      </View>
    </View>
  );
}
