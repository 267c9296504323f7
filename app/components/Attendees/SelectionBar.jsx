import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useServerConfig } from '../../hooks/common/useServer';
import { usePrinting } from '../../hooks/guests/usePrinting';
import { useTicketActions } from '../../hooks/guests/useTicketActions';
import { Button, IconButton } from '../common';
import MenuSheet, { printChoices } from './MenuSheet';

export default function SelectionBar({ event, selection, isWide }) {
  const { t } = useTranslation('guests');
  const { mail } = useServerConfig();
  const count = selection.ids.size;
  const { run, running } = useTicketActions(event.id, selection.remove);
  const printing = usePrinting(event, () => [...selection.ids]);
  const [isChoosingPaper, setIsChoosingPaper] = useState(false);
  const className = isWide ? '' : 'grow';
  const button = (action, label, look = 'outlined') => (
    <Button
      small
      look={look}
      className={className}
      label={label}
      busy={running === action}
      disabled={Boolean(running)}
      onPress={() => run(action, [...selection.ids])}
    />
  );
  return (
    <View className={`gap-2 ${isWide ? 'flex-row' : ''}`}>
      <View
        className={`flex-row items-center rounded-xl bg-hero pl-3 ${isWide ? 'flex-1' : ''}`}
      >
        <Text className="flex-1 text-base font-semibold text-snow">
          {t('selection.count', { count })}
        </Text>
        <IconButton
          icon="close"
          color="snow"
          label={t('selection.none')}
          onPress={selection.clear}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {button('cancel', t('cancel.action', { count }), 'danger')}
        {mail && button('resend', t('resend.action'))}
        <Button
          small
          look="outlined"
          className={className}
          label={t('print.selection')}
          busy={printing.isPending}
          onPress={() => setIsChoosingPaper(true)}
        />
        {button('waived', t('payments.waived.action'))}
        {button('paid', t('payments.paid.action'), 'filled')}
      </View>
      {isChoosingPaper && (
        <MenuSheet
          title={t('print.title', { count })}
          choices={printChoices(t, printing.mutate)}
          onClose={() => setIsChoosingPaper(false)}
        />
      )}
    </View>
  );
}
