import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { Button } from '../common';

const SHOWN_AT_FIRST = 5;
const SHOWN_MORE = 100;

/** The first few of a file's `rows`, each worded by `describe`. */
export default function Lines({ rows, describe }) {
  const { t } = useTranslation('guests');
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <>
      {rows.slice(0, shown).map((row, at) => (
        // eslint-disable-next-line react/no-array-index-key -- a line may repeat
        <Text key={at} selectable className="text-base text-ink">
          {describe(row)}
        </Text>
      ))}
      {rows.length > shown && (
        <Button
          small
          look="outlined"
          label={t('import.showMore')}
          onPress={() => setShown(shown + SHOWN_MORE)}
        />
      )}
    </>
  );
}
