import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '../common';
import Cover from './Cover';
import { CountField, TextField, ToggleField } from './Field';
import Place from './Place';
import { LEVEL, PROMO_ITEM, QUESTION, SCHEDULE_ITEM } from './rowKinds';
import RowList from './RowList';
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
          startPath="startAt"
          endPath="endAt"
          start={values.startAt}
          end={values.endAt}
          hours={2}
        />
      </Section>
      <Section icon="ticket-outline" title={t('fields.levels')}>
        <RowList {...list('levels')} kind={LEVEL} />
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
        <ToggleField
          {...field('transferAllowed')}
          hint={t('hints.transferAllowed')}
        />
      </Section>
      <Section icon="gift-outline" title={t('fields.promoItems')}>
        <RowList
          {...list('promoItems')}
          kind={PROMO_ITEM}
          levels={values.levels}
        />
      </Section>
      <Section icon="time-outline" title={t('fields.schedule')}>
        <RowList {...list('schedule')} kind={SCHEDULE_ITEM} />
      </Section>
      <Section icon="help-circle-outline" title={t('fields.questions')}>
        <RowList {...list('questions')} kind={QUESTION} />
      </Section>
      <Section icon="star-outline" title={t('sections.feed')}>
        <ToggleField
          {...field('featuredRequested')}
          hint={t(isFeatured ? 'hints.featured' : 'hints.featuredRequested')}
        />
      </Section>
    </>
  );
}
