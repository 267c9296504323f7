import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { answerOf } from '../../utils/attendeeWords';
import { Banner, LabelledChoices, Section, Toggle } from '../common';
import { PaymentChoices } from '../Guest';
import Columns from './Columns';
import Lines from './Lines';
import Values, { levelOptions } from './Values';

export const totalOf = counts =>
  Object.values(counts).reduce((sum, count) => sum + count, 0);

export const describeProblem = ({ message, name }) =>
  name ? `${message} (${name})` : message;

function Guests({ event, list }) {
  const { t } = useTranslation('guests');
  const { added, columns, levelId, paymentStatus, mail, sample } =
    list.preview.data;
  const has = field => columns.some(column => column.field === field);
  const describe = guest =>
    [
      guest.name,
      guest.email,
      event.levels.find(({ id }) => id === guest.levelId)?.name,
      ...event.questions.map(question => answerOf(guest, question, t)),
      t(`payments.${guest.paymentStatus}.label`),
    ]
      .filter(Boolean)
      .join(' · ');
  return (
    <Section
      icon="person-add-outline"
      title={t('import.added', { count: added })}
    >
      <Lines rows={sample} describe={describe} />
      {event.levels.length > 1 && (
        <LabelledChoices
          label={t(has('level') ? 'import.blankLevel' : 'filters.levelId')}
          options={levelOptions(event)}
          value={list.mapping.levelId ?? levelId}
          onChange={id => list.map({ levelId: id })}
        />
      )}
      {!has('paid') && (
        <PaymentChoices
          value={list.mapping.paymentStatus ?? paymentStatus}
          onChange={status => list.map({ paymentStatus: status })}
        />
      )}
      {mail.mails > 0 && (
        <Toggle
          label={t('import.mail')}
          hint={t('import.mails', { count: mail.mails })}
          value={Boolean(list.choices.mail)}
          onChange={list.choose('mail')}
        />
      )}
      {mail.waiting > 0 && list.choices.mail && (
        <Banner text={t('import.mailsWaiting', { count: mail.waiting })} />
      )}
    </Section>
  );
}

function Skipped({ list }) {
  const { t } = useTranslation('guests');
  const { skipped, skippedCounts, refunded } = list.preview.data;
  const why = reason => t(`import.reasons.${reason}`);
  return (
    <Section
      icon="remove-circle-outline"
      title={t('import.skipped', { count: totalOf(skippedCounts) })}
    >
      <Text className="text-base text-muted">
        {Object.entries(skippedCounts)
          .map(([reason, count]) =>
            t('import.reason', { why: why(reason), count }),
          )
          .join(' · ')}
      </Text>
      <Lines
        rows={skipped.filter(({ reason }) => reason !== 'already_imported')}
        describe={({ line, name, reason }) =>
          [t('import.line', { line }), name, why(reason)]
            .filter(Boolean)
            .join(' · ')
        }
      />
      {refunded > 0 && (
        <Toggle
          label={t('import.cancelRefunded', { count: refunded })}
          hint={t('import.cancelRefundedHint')}
          value={Boolean(list.choices.cancelRefunded)}
          onChange={list.choose('cancelRefunded')}
        />
      )}
    </Section>
  );
}

/** What importing would do. What stands in its way comes first. */
export default function Preview({ event, list }) {
  const { t } = useTranslation('guests');
  const { added, updated, unchanged, skipped, problems, problemCounts } =
    list.preview.data;
  const problemCount = totalOf(problemCounts);
  return (
    <>
      <Values event={event} list={list} />
      {problemCount > 0 && (
        <Section
          icon="alert-circle-outline"
          title={t('import.problems', { count: problemCount })}
        >
          <Lines rows={problems} describe={describeProblem} />
          <Toggle
            label={t('import.skipProblems', { count: problemCount })}
            hint={t('import.skipProblemsHint')}
            value={Boolean(list.choices.skipProblems)}
            onChange={list.choose('skipProblems')}
          />
        </Section>
      )}
      {(added > 0 || problemCounts.sold_out > 0) && (
        <Guests event={event} list={list} />
      )}
      {updated + unchanged > 0 && (
        <Section
          icon="create-outline"
          title={t('import.updated', { count: updated })}
        >
          <Text className="text-base text-ink">{t('import.updatedHint')}</Text>
        </Section>
      )}
      {skipped.length > 0 && <Skipped list={list} />}
      <Columns event={event} list={list} />
    </>
  );
}
