import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

/** `error` is `{ problem, limit? }`, from a schema or from the server. */
export default function FieldError({ error }) {
  const { t } = useTranslation('problems');
  if (!error?.problem) return null;
  return (
    <Text role="alert" className="text-base text-danger">
      {t(error.problem, { limit: error.limit })}
    </Text>
  );
}
