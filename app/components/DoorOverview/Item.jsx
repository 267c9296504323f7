import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { Section, Share } from '../common';
import Disclosure from './Disclosure';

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
  const nameOf = ({ answer, isOther }) =>
    answer ?? t(isOther ? 'items.otherAnswers' : 'items.noAnswer');
  return (
    <Disclosure
      label={label}
      aria-label={t('items.byAnswer', { item: itemName, question: label })}
    >
      {answers.map(row => (
        <Handed key={nameOf(row)} name={nameOf(row)} counts={row} />
      ))}
    </Disclosure>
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
