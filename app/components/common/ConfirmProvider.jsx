import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { ConfirmContext } from '../../hooks/common/useConfirm';
import Button from './Button';
import Sheet from './Sheet';

// Alert.alert does nothing on the web.
export default function ConfirmProvider({ children }) {
  const { t } = useTranslation();
  const [question, setQuestion] = useState(null);
  const confirm = useCallback(
    asked =>
      new Promise(resolve => {
        setQuestion({ ...asked, resolve });
      }),
    [],
  );
  const answer = goesAhead => () => {
    question.resolve(goesAhead);
    setQuestion(null);
  };
  return (
    <ConfirmContext.Provider value={confirm}>
      {children}
      {question && (
        <Sheet title={question.title} onClose={answer(false)}>
          {question.body && (
            <Text className="text-base text-ink">{question.body}</Text>
          )}
          <Button
            look="danger"
            label={question.action}
            onPress={answer(true)}
          />
          <Button label={t('goBack')} onPress={answer(false)} />
        </Sheet>
      )}
    </ConfirmContext.Provider>
  );
}
