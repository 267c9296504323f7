import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import {
  Empty,
  HeroCard,
  NameField,
  Pending,
  Screen,
  StepButton,
} from '../components/common';
import { useUser } from '../hooks/account/useSession';
import { useJoinForm, useJoinTarget } from '../hooks/staff/useJoin';
import { errorText } from '../utils/toast';

function JoinForm({ code, target }) {
  const { t } = useTranslation('staff');
  const user = useUser();
  const form = useJoinForm(code, target.eventId);
  return (
    <Screen footer={<StepButton form={form} label={t('join.ask')} />}>
      <HeroCard lead={t('join.lead')} title={target.title} />
      {user ? (
        <Text className="text-base text-ink">
          {t('join.as', { name: user.displayName })}
        </Text>
      ) : (
        <NameField form={form} hint={t('join.nameHint')} />
      )}
    </Screen>
  );
}

export default function Join({ route }) {
  const { code } = route.params;
  const query = useJoinTarget(code);
  if (query.data) return <JoinForm code={code} target={query.data} />;
  const isGone = [404, 409].includes(query.error?.status);
  return (
    <Screen>
      {isGone ? (
        <Empty icon="qr-code-outline" title={errorText(query.error)} />
      ) : (
        <Pending query={query} />
      )}
    </Screen>
  );
}
