import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useEditing } from '../../hooks/editor/useEventForm';
import { stepsOf } from '../../utils/eventForm';
import { Choices, FieldError, Input, Toggle } from '../common';
import DateTimeField from './DateTimeField';

/** The translation key of the label of the field at `path`. */
export function labelKeyOf(path) {
  const [key, , inRow] = stepsOf(path);
  return inRow ? `${key}.${inRow}` : `fields.${key}`;
}

/** What a row is called by its place. The first station is the main one. */
export const rowNameOf = (t, list, at) =>
  list === 'stations' && at === 0
    ? t('common:mainStation')
    : t(`${list}.row`, { number: at + 1 });

/** Gives the props of a row's field by its key. */
export const binder = (row, path) => key => ({
  path: `${path}.${key}`,
  value: row[key],
});

/** Marks where the field at `path` is, so that its error can be scrolled to. */
function Anchor({ path, className, children }) {
  const { errors, reveal } = useEditing();
  const view = useRef(null);
  const error = errors[path];
  useEffect(() => {
    if (error) reveal(path, view.current);
  }, [error, path, reveal]);
  return (
    <View ref={view} collapsable={false} className={className}>
      {children}
    </View>
  );
}

function useField(path) {
  const { t } = useTranslation('editor');
  const { errors, set } = useEditing();
  return {
    label: t(labelKeyOf(path)),
    error: errors[path],
    onChange: value => set(path, value),
  };
}

export const TextField = memo(({ path, className, ...input }) => {
  const { onChange, ...field } = useField(path);
  return (
    <Anchor path={path} className={className}>
      <Input {...field} onChangeText={onChange} {...input} />
    </Anchor>
  );
});

export function CountField(props) {
  return <TextField inputMode="numeric" {...props} />;
}

export function TimeField({ path, ...picker }) {
  return (
    <Anchor path={path}>
      <DateTimeField {...useField(path)} {...picker} />
    </Anchor>
  );
}

export function ChoiceField({ path, hint, ...choices }) {
  const { label, error, onChange } = useField(path);
  return (
    <Anchor path={path} className="gap-1">
      <Text className="text-base text-muted">{label}</Text>
      <Choices label={label} onChange={onChange} {...choices} />
      {hint && !error && <Text className="text-sm text-muted">{hint}</Text>}
      <FieldError error={error} />
    </Anchor>
  );
}

export const ToggleField = memo(({ path, ...toggle }) => {
  const { label, onChange } = useField(path);
  return <Toggle label={label} onChange={onChange} {...toggle} />;
});

/** The error of something that has no input of its own. */
export function Fault({ path }) {
  const error = useEditing().errors[path];
  if (!error) return null;
  return (
    <Anchor path={path}>
      <FieldError error={error} />
    </Anchor>
  );
}
