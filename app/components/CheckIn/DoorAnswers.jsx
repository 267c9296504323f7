import { Text, View } from 'react-native';
import { useDoorWords } from '../../hooks/door/useDoorWords';

const LONGEST_HEADLINE = 10;
const LONGEST_PHRASE = 30;

/** A size or a bib is read at a glance, and a sentence is not. */
export const isBrief = ({ value }) => value.length <= LONGEST_PHRASE;

function styleOf(answer) {
  if (!isBrief(answer)) return 'w-full text-base';
  return answer.value.length <= LONGEST_HEADLINE
    ? 'text-4xl font-bold'
    : 'text-xl font-bold';
}

export default function DoorAnswers({ answers }) {
  const words = useDoorWords();
  if (answers.length === 0) return null;
  return (
    <View className="gap-1">
      {answers.map(answer => (
        <View
          key={answer.label}
          accessible
          className="flex-row flex-wrap items-center justify-between gap-x-3 rounded-xl bg-hero px-4 py-2"
        >
          <Text
            numberOfLines={2}
            className="shrink text-lg font-medium text-haze"
          >
            {answer.label}
          </Text>
          <Text
            maxFontSizeMultiplier={1.3}
            className={`shrink text-snow ${styleOf(answer)}`}
          >
            {words.answer(answer.value)}
          </Text>
        </View>
      ))}
    </View>
  );
}
