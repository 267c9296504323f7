import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { Badge, Section, Share } from '../common';
import Disclosure from './Disclosure';

function Handed({ name, counts: { given, owed, left = null } }) {
  const { t } = useTranslation('overview');
  const lacking = left === null ? 0 : owed - Math.max(left, 0);
  return (
    <>
      <Share
        name={name}
        text={t(left === null ? 'items.counts' : 'items.countsAndLeft', {
          given,
          owed,
          left,
        })}
        part={given}
        whole={given + owed}
      />
      {lacking > 0 && (
        <Badge tone="caution" label={t('items.lacking', { count: lacking })} />
      )}
    </>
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
      {item.variants.map(variant => (
        <Handed key={variant.id} name={variant.name} counts={variant} />
      ))}
      {item.variants.length === 0 &&
        answered.map(question => (
          <ByAnswer
            key={question.id}
            itemName={item.name}
            question={question}
          />
        ))}
    </Section>
  );
}
