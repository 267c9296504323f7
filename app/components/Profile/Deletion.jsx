import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import {
  useDeletion,
  useDeletionEffects,
} from '../../hooks/account/useDeletion';
import { useUser } from '../../hooks/account/useSession';
import { Button, Sheet, Toggle } from '../common';

function warningsOf({ upcomingEvents: { count, titles }, waiting }, t) {
  const events = titles.map(title => `• ${title}`);
  if (count > titles.length) events.push('• …');
  return [
    count > 0 && [t('deletion.events', { count }), ...events].join('\n'),
    waiting > 0 && t('deletion.waiting', { count: waiting }),
  ].filter(Boolean);
}

function DeletionSheet({ effects, onConfirm, onClose }) {
  const { t } = useTranslation('account');
  const { boughtFor = [], upcomingEvents } = effects;
  const [alsoMe, setAlsoMe] = useState([]);
  const body = t(useUser()?.email ? 'deletion.body' : 'deletion.volunteerBody');
  return (
    <Sheet title={t('deletion.title')} onClose={onClose}>
      <Text className="text-base text-ink">
        {[body, ...warningsOf(effects, t)].join('\n\n')}
      </Text>
      {boughtFor.length > 0 && (
        <Text className="text-base text-ink">{t('deletion.boughtFor')}</Text>
      )}
      {boughtFor.map(person => (
        <Toggle
          key={`${person.email} ${person.name}`}
          label={t('deletion.isMe', { name: person.name })}
          hint={person.email || undefined}
          value={alsoMe.includes(person)}
          onChange={isMe =>
            setAlsoMe(
              isMe ? [...alsoMe, person] : alsoMe.filter(it => it !== person),
            )
          }
        />
      ))}
      <Button
        look="danger"
        label={t('deletion.confirm')}
        onPress={() =>
          onConfirm({ cancelEvents: upcomingEvents.count > 0, alsoMe })
        }
      />
      <Button label={t('common:goBack')} onPress={onClose} />
    </Sheet>
  );
}

/** "Delete my data", and the question that says what it would do. */
export default function Deletion() {
  const { t } = useTranslation('account');
  const effects = useDeletionEffects();
  const deletion = useDeletion();
  return (
    <>
      <Button
        small
        look="danger"
        icon="trash-outline"
        label={t('deletion.action')}
        busy={effects.isPending || deletion.isPending}
        onPress={() => effects.mutate()}
      />
      {effects.data && (
        <DeletionSheet
          effects={effects.data}
          onClose={effects.reset}
          onConfirm={body => {
            effects.reset();
            deletion.mutate(body);
          }}
        />
      )}
    </>
  );
}
