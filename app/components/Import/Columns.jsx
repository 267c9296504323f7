import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { IMPORT_FIELDS, answerField } from '../../../rules/import';
import {
  Choices,
  Icon,
  LabelledChoices,
  Section,
  Sheet,
  Tappable,
  Toggle,
} from '../common';

export const fieldOptions = ({ questions }, t) => [
  { value: null, label: t('import.ignored') },
  ...questions.map(it => ({ value: answerField(it), label: it.label })),
  ...IMPORT_FIELDS.map(value => ({
    value,
    label: t(`import.fields.${value}`),
  })),
];

function Column({ title, sample, meaning, isUsed, onPress }) {
  return (
    <Tappable
      role="button"
      meaning={title}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2 active:opacity-60"
    >
      <View className="flex-1">
        <Text numberOfLines={1} className="text-base text-ink">
          {title}
        </Text>
        {Boolean(sample) && (
          <Text numberOfLines={1} className="text-sm text-muted">
            {sample}
          </Text>
        )}
      </View>
      <Text
        numberOfLines={2}
        className={`max-w-[45%] text-right text-base ${isUsed ? 'font-semibold text-link' : 'text-muted'}`}
      >
        {meaning}
      </Text>
      <Icon name="chevron-down" color="muted" size={20} />
    </Tappable>
  );
}

/** Which column is what, and how the file is laid out. */
export default function Columns({ event, list }) {
  const { t } = useTranslation('guests');
  const [open, setOpen] = useState(null);
  const { columns, sheets, sheet, headerLine } = list.preview.data;
  const options = fieldOptions(event, t);
  const titleOf = ({ header, index }) =>
    header || t('import.column', { number: index + 1 });
  return (
    <Section icon="grid-outline" title={t('import.columns')}>
      {sheets.length > 1 && (
        <LabelledChoices
          label={t('import.sheet')}
          options={sheets.map((label, value) => ({ value, label }))}
          value={sheet}
          onChange={list.setSheet}
        />
      )}
      {columns
        .filter(({ header, sample }) => header || sample)
        .map(column => (
          <Column
            key={column.index}
            title={titleOf(column)}
            sample={column.sample}
            meaning={options.find(it => it.value === column.field)?.label}
            isUsed={Boolean(column.field)}
            onPress={() => setOpen(column)}
          />
        ))}
      <Toggle
        label={t('import.hasHeader')}
        hint={headerLine ? t('import.line', { line: headerLine }) : undefined}
        value={headerLine !== null}
        onChange={hasHeader => list.map({ hasHeader })}
      />
      {open && (
        <Sheet title={titleOf(open)} onClose={() => setOpen(null)}>
          <Choices
            wrap
            label={t('import.columnIs')}
            options={options}
            value={open.field}
            onChange={field => {
              list.setColumn(open.index, field);
              setOpen(null);
            }}
          />
        </Sheet>
      )}
    </Section>
  );
}
