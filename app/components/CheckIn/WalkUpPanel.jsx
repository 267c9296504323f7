import { ScrollView } from 'react-native';
import { useDoorWords } from '../../hooks/door/useDoorWords';
import { useWalkUp } from '../../hooks/door/useWalkUp';
import {
  Answers,
  Banner,
  Button,
  Choices,
  EmailField,
  FormField,
} from '../common';
import Panel from './Panel';

const FEW_PLACES = 10;

/** What was searched for, as the field that it fits: "ana ruiz" is "Ana Ruiz". */
function valuesOf(typed = '') {
  const text = typed.trim();
  if (text.includes('@')) return { email: text };
  const isLowerCase = text === text.toLowerCase();
  return {
    name: isLowerCase
      ? text.replace(/(^|[\s-])\S/g, start => start.toUpperCase())
      : text,
  };
}

function labelOf({ name, free, priceText, left }, t) {
  const places =
    left !== null &&
    left < FEW_PLACES &&
    (left > 0 ? t('items.left', { count: left }) : t('walkUp.soldOut'));
  return [name, !free && priceText, places].filter(Boolean).join(' · ');
}

export default function WalkUpPanel({ typed, actions, ...parts }) {
  const { t, why } = useDoorWords();
  const { status, setting } = parts;
  const values = valuesOf(typed);
  const { form, level, reason, add } = useWalkUp({
    ...parts,
    values,
    onAdded: actions.open,
  });
  const isFree = level?.free ?? true;
  const context = setting.job === 'in' ? 'checkIn' : undefined;
  const button = (name, paid) => ({
    label: t(`walkUp.${name}`, { context }),
    disabled: !level || form.isSubmitting,
    onPress: () => add(paid),
  });
  return (
    <Panel
      title={t('walkUp.open')}
      onClose={() => !form.isSubmitting && actions.closePanel()}
      warning={reason && <Banner tone="bad" text={why(reason)} />}
      footer={
        <>
          {!isFree && status.mayTakePayment && (
            <Button small look="outlined" {...button('unpaid', false)} />
          )}
          {isFree ? (
            <Button {...button('free', false)} />
          ) : (
            <Button
              {...(status.mayTakePayment
                ? button('paid', true)
                : button('unpaid', false))}
            />
          )}
        </>
      }
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-3 px-3 pb-3"
      >
        <FormField
          form={form}
          name="name"
          label={t('walkUp.name')}
          autoFocus={!values.name}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        <Choices
          wrap
          label={t('walkUp.level')}
          options={status.walkUpLevels.map(one => ({
            value: one.id,
            label: labelOf(one, t),
          }))}
          value={form.values.levelId}
          onChange={id => form.setFieldValue('levelId', id)}
        />
        <Answers form={form} name="answers" questions={status.questions} />
        <EmailField
          form={form}
          label={t('walkUp.email')}
          autoComplete="off"
          onSubmitEditing={undefined}
        />
      </ScrollView>
    </Panel>
  );
}
