import { Row, Sheet } from '../common';

/** A sheet of `{ icon, title, detail?, onPress }`, which closes on a choice. */
export default function MenuSheet({ title, choices, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      {choices.map(({ onPress, ...row }) => (
        <Row
          key={row.title}
          {...row}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}

const choicesOf = (icons, group, t, choose) =>
  Object.entries(icons).map(([key, icon]) => ({
    icon,
    title: t(`${group}.${key}.title`),
    detail: t(`${group}.${key}.detail`),
    onPress: () => choose(key),
  }));

export const exportChoices = (t, choose) =>
  choicesOf(
    { xlsx: 'grid-outline', csv: 'code-outline', txt: 'document-text-outline' },
    'export',
    t,
    choose,
  );

export const printChoices = (t, choose) =>
  choicesOf(
    {
      list: 'list-outline',
      tickets: 'ticket-outline',
      badges: 'id-card-outline',
    },
    'print',
    t,
    choose,
  );
