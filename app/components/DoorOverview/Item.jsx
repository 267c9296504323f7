import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Button, Section } from '../common';
import Share from './Share';

function Handed({ name, counts: { given, owed } }) {
  const { t } = useTranslation('overview');
  return (
    <Share
      name={name}
      text={t('items.counts', { given, owed })}
      part={given}
      whole={given + owed}
    />
  );
}

// Nothing says which question is about which item, so each waits to be opened.
function ByAnswer({ itemName, question: { label, answers } }) {
  const { t } = useTranslation('overview');
  const [isOpen, setOpen] = useState(false);
  const nameOf = ({ answer, isOther }) =>
    answer ?? t(isOther ? 'items.otherAnswers' : 'items.noAnswer');
  return (
    <View className="gap-3">
      <Button
        small
        look="plain"
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        label={label}
        aria-label={t('items.byAnswer', { item: itemName, question: label })}
        aria-expanded={isOpen}
        className="self-start px-0"
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen &&
        answers.map(row => (
          <Handed key={nameOf(row)} name={nameOf(row)} counts={row} />
        ))}
    </View>
  );
}

export default function Item({ item }) {
  const { t } = useTranslation('overview');
  const answered = item.questions.filter(({ answers }) =>
    answers.some(row => row.answer),
  );
  return (
    <Section icon="gift-outline" title={item.name}>
      {item.given + item.owed > 0 ? (
        <Handed name={t('items.total')} counts={item} />
      ) : (
        <Text className="text-base text-muted">{t('items.none')}</Text>
      )}
      {answered.map(question => (
        <ByAnswer key={question.id} itemName={item.name} question={question} />
      ))}
    </Section>
  );
}
