import { useTranslation } from 'react-i18next';
import { ScrollView, Text } from 'react-native';
import Code from '../Ticket/Code';
import { Button } from '../common';
import Panel from './Panel';

/** A walk-up's ticket, for them to photograph. */
export default function QrPanel({ code, name, actions }) {
  const { t } = useTranslation('door');
  return (
    <Panel
      title={name}
      footer={<Button label={t('walkUp.done')} onPress={actions.closePanel} />}
    >
      <ScrollView
        tabIndex={0}
        contentContainerClassName="grow justify-center gap-3 px-3 pb-3"
      >
        <Code code={code} />
        <Text className="text-center text-base text-muted">
          {t('walkUp.qrHint')}
        </Text>
      </ScrollView>
    </Panel>
  );
}
