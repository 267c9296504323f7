import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { EVENT_LIMITS } from '../../../rules/events';
import { useConfirm } from '../../hooks/common/useConfirm';
import { useEditing } from '../../hooks/editor/useEventForm';
import { isWithin } from '../../utils/eventForm';
import { Button, Icon, Tappable } from '../common';
import { Fault, rowNameOf } from './Field';

const Card = memo(({ list, at, row, kind, ...shared }) => {
  const { t } = useTranslation('editor');
  const confirm = useConfirm();
  const { errors, removeRow } = useEditing();
  const [isOpen, setOpen] = useState(Boolean(row.isNew));
  const path = `${list}[${at}]`;
  if (!isOpen && Object.keys(errors).some(key => isWithin(key, path))) {
    setOpen(true);
  }

  const name = rowNameOf(t, list, at);
  const typed = row[kind.titleKey].trim();
  const facts = isOpen ? [] : kind.describe(row, t, shared);
  const detail = facts.filter(Boolean).join(' · ');
  const remove = async () => {
    const question = {
      title: t('rows.removeQuestion', { name: typed }),
      body: !row.isNew && kind.removalKey ? t(kind.removalKey) : null,
      action: t('rows.remove'),
    };
    if (!typed || (await confirm(question))) removeRow(list, row.id);
  };

  return (
    <View role="group" aria-label={name} className="rounded-xl bg-page">
      <Tappable
        role="button"
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        className="min-h-12 flex-row items-center gap-3 p-3 active:opacity-60"
      >
        <View className="flex-1 gap-0.5">
          <Text numberOfLines={2} className="text-base font-semibold text-ink">
            {(!isOpen && typed) || name}
          </Text>
          {Boolean(detail) && (
            <Text numberOfLines={2} className="text-sm text-muted">
              {detail}
            </Text>
          )}
        </View>
        <Icon
          name={isOpen ? 'chevron-up' : 'chevron-down'}
          color="muted"
          size={20}
        />
      </Tappable>
      {isOpen && (
        <View className="gap-3 px-3 pb-3">
          <kind.Fields row={row} path={path} {...shared} />
          {!row.sold && !row.isMain && (
            <Button
              small
              look="plain"
              icon="trash-outline"
              label={t('rows.remove')}
              className="self-end"
              onPress={remove}
            />
          )}
        </View>
      )}
    </View>
  );
});

/**
 * One of the event's lists, a folding card to a row. `kind` is
 * `{ titleKey, describe(row, t, props), Fields, removalKey? }`; other props go
 * to its `Fields`. `onAdd` takes the place of adding a blank row.
 */
function RowList({ list, rows, onAdd, ...card }) {
  const { t } = useTranslation('editor');
  const { addRow } = useEditing();
  return (
    <>
      {rows.length === 0 && (
        <Text className="text-base text-muted">{t(`${list}.empty`)}</Text>
      )}
      <Fault path={list} />
      {rows.map((row, at) => (
        <Card key={row.id} list={list} at={at} row={row} {...card} />
      ))}
      {rows.length < EVENT_LIMITS[list] ? (
        <Button
          small
          look="outlined"
          icon="add"
          label={t(`${list}.add`)}
          onPress={onAdd ?? (() => addRow(list))}
        />
      ) : (
        <Text className="text-base text-muted">
          {t('rows.full', { limit: EVENT_LIMITS[list] })}
        </Text>
      )}
    </>
  );
}

export default memo(RowList);
