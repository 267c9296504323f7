import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { rowsAfterMove } from '../../utils/eventForm/move';
import { Section } from '../common';
import Cover from './Cover';
import Door from './Door';
import { CountField, TextField, ToggleField } from './Field';
import Place from './Place';
import RowList from './RowList';
import { ITEM } from './rows/Item';
import { LEVEL } from './rows/Level';
import { QUESTION } from './rows/Question';
import { SESSION } from './rows/Session';
import TimeSpan from './TimeSpan';

/** What every event needs comes first, and the optional parts after it. */
export default function Sections({ values, upload, isFeatured }) {
  const { t } = useTranslation('editor');
  const field = path => ({ path, value: values[path] });
  const list = name => ({ list: name, rows: values[name] });
  return (
    <>
      <Section icon="sparkles-outline" title={t('sections.about')}>
        <TextField {...field('title')} />
        <TextField {...field('description')} multiline />
        <Cover url={values.coverUrl} upload={upload} />
        <TextField
          {...field('tags')}
          hint={t('hints.tags')}
          autoCapitalize="none"
        />
      </Section>
      <Section icon="location-outline" title={t('sections.where')}>
        <Place values={values} />
      </Section>
      <Section icon="calendar-outline" title={t('sections.when')}>
        <TimeSpan
          start={field('startAt')}
          end={field('endAt')}
          hours={2}
          hint={values.schedule.length > 0 ? t('hints.startAt') : null}
          alsoMoved={(from, to) => rowsAfterMove(values, from, to)}
        />
      </Section>
      <Section icon="ticket-outline" title={t('fields.levels')}>
        <RowList {...list('levels')} kind={LEVEL} near={values.startAt} />
      </Section>
      <Section icon="options-outline" title={t('sections.orders')}>
        <TextField
          {...field('paymentInstructions')}
          multiline
          hint={t('hints.paymentInstructions')}
        />
        <View className="flex-row gap-3">
          <CountField
            {...field('capacity')}
            className="flex-1"
            hint={t('hints.capacity')}
          />
          <CountField
            {...field('maxPerOrder')}
            className="flex-1"
            hint={t('hints.maxPerOrder')}
          />
        </View>
        <CountField
          {...field('maxPerAccount')}
          hint={t('hints.maxPerAccount')}
        />
        <ToggleField
          {...field('transferAllowed')}
          hint={t('hints.transferAllowed')}
        />
      </Section>
      <Section icon="gift-outline" title={t('fields.promoItems')}>
        <RowList
          {...list('promoItems')}
          kind={ITEM}
          levels={values.levels}
          questions={values.questions}
        />
      </Section>
      <Section icon="scan-outline" title={t('sections.door')}>
        <Door values={values} />
      </Section>
      <Section icon="time-outline" title={t('fields.schedule')}>
        <RowList {...list('schedule')} kind={SESSION} />
      </Section>
      <Section icon="help-circle-outline" title={t('fields.questions')}>
        <RowList
          {...list('questions')}
          kind={QUESTION}
          items={values.promoItems}
        />
      </Section>
      <Section icon="star-outline" title={t('sections.feed')}>
        <ToggleField {...field('unlisted')} hint={t('hints.unlisted')} />
        {!values.unlisted && (
          <ToggleField
            {...field('featuredRequested')}
            hint={t(isFeatured ? 'hints.featured' : 'hints.featuredRequested')}
          />
        )}
      </Section>
    </>
  );
}
