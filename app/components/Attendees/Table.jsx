import { useTranslation } from 'react-i18next';
import { Text, View, useWindowDimensions } from 'react-native';
import { WIDE_FROM } from '../../constants/theme';
import {
  allQuestions,
  answerOf,
  buyerOf,
  nameOf,
  owesPayment,
  paymentOf,
  priceOf,
  statusOf,
} from '../../utils/attendeeWords';
import { Badge, STATUS_TONES, Tappable } from '../common';
import Tick from './Tick';

const WIDTH_PER_QUESTION = 100;
const MAX_QUESTIONS = 4;
const ROWS_IN_VIEW = 15.5;
// The header, the toolbar, a line of filters and the columns' labels.
const ABOVE_ROWS = 210;
const ROW_HEIGHTS = { min: 30, max: 44 };

function columnsOf(event, questionCount, t) {
  const column = (key, style, text, tone) => ({
    key,
    label: t(`table.${key}`),
    style,
    text,
    tone,
  });
  const questions = allQuestions(event, t);
  // Bibs and sizes before long answers, which the details have.
  const isShort = it => it.staffOnly || it.showAtDoor || it.options.length > 0;
  return [
    column('name', { flex: 4 }, nameOf),
    column('email', { flex: 3 }, it => it.holderEmail),
    column('level', { flex: 1.5 }, it => it.levelName),
    ...[...questions.filter(isShort), ...questions.filter(it => !isShort(it))]
      .slice(0, questionCount)
      .map(question => ({
        key: question.id,
        label: question.label,
        style: { flex: 1.4 },
        text: it => answerOf(it, question, t),
      })),
    column('status', { width: 108 }, statusOf, it =>
      it.status === 'valid' ? undefined : STATUS_TONES[it.status],
    ),
    column('payment', { width: 104 }, paymentOf, it =>
      owesPayment(it) ? 'caution' : undefined,
    ),
    column('reference', { width: 84 }, it => it.reference),
    column('order', { flex: 1.4 }, priceOf),
    column('buyer', { flex: 2 }, buyerOf),
  ];
}

/** The table's `columns` and `rowHeight`, or null where cards fit better. */
export function useTable(event) {
  const { t } = useTranslation('guests');
  const { width, height } = useWindowDimensions();
  if (width < WIDE_FROM) return null;
  const spare = Math.floor((width - WIDE_FROM) / WIDTH_PER_QUESTION);
  const fitting = Math.floor((height - ABOVE_ROWS) / ROWS_IN_VIEW);
  return {
    columns: columnsOf(event, Math.min(MAX_QUESTIONS, 2 + spare), t),
    rowHeight: Math.min(ROW_HEIGHTS.max, Math.max(ROW_HEIGHTS.min, fitting)),
  };
}

export function TableHead({ table }) {
  return (
    <View className="mx-3 min-h-9 flex-row items-center gap-3 rounded-t-xl bg-hero pl-12 pr-3">
      {table.columns.map(({ key, label, style }) => (
        <View key={key} style={style}>
          <Text numberOfLines={1} className="text-sm font-semibold text-snow">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** `children` are the ticket's details, while it is open. */
export function TableRow({
  table,
  attendee,
  isSelected,
  onSelect,
  onOpen,
  children,
}) {
  const { t } = useTranslation('guests');
  return (
    <View className="border-b border-line bg-card">
      <View className="flex-row" style={{ minHeight: table.rowHeight - 1 }}>
        <Tick
          label={t('selection.one', { name: nameOf(attendee, t) })}
          meaning={attendee.id}
          value={isSelected}
          onChange={onSelect}
        />
        <Tappable
          role="button"
          aria-expanded={Boolean(children)}
          meaning={attendee.id}
          onPress={onOpen}
          className="flex-1 flex-row items-center gap-3 pr-3 active:opacity-60"
        >
          {table.columns.map(({ key, style, text, tone }) => (
            <View key={key} style={style}>
              {tone?.(attendee) ? (
                <Badge tone={tone(attendee)} label={text(attendee, t)} />
              ) : (
                <Text
                  numberOfLines={1}
                  className={`text-sm text-ink ${key === 'name' ? 'font-semibold' : ''}`}
                >
                  {text(attendee, t)}
                </Text>
              )}
            </View>
          ))}
        </Tappable>
      </View>
      {children}
    </View>
  );
}
