import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useServerConfig } from '../../hooks/common/useServer';
import {
  useNewCode,
  useTicketActions,
} from '../../hooks/guests/useTicketActions';
import { Button } from '../common';
import CodeSheet from './CodeSheet';
import Facts from './Facts';

const PAYMENT_CHOICES = ['pending', 'waived', 'paid'];

const Action = props => (
  <Button small look="outlined" className="grow basis-2/5" {...props} />
);

function Actions({ event, attendee, onShowBuyer }) {
  const { t } = useTranslation('guests');
  const { navigate } = useNavigation();
  const { mail } = useServerConfig();
  const { run, running } = useTicketActions(event.id);
  const newCode = useNewCode(event.id, attendee);
  const [showsCode, setShowsCode] = useState(false);
  const { id, buyer, holderName, paymentStatus, quantity } = attendee;
  const acting = action => ({
    busy: running === action,
    disabled: Boolean(running),
    onPress: () => run(action, [id], holderName),
  });
  // Only an undo at the door takes back money that was paid there.
  const payments = attendee.paidAtDoor
    ? []
    : PAYMENT_CHOICES.filter(each => each !== paymentStatus);
  const toBuyer = buyer && (
    <Action label={t('buyer.show')} onPress={() => onShowBuyer(buyer)} />
  );
  if (attendee.status === 'cancelled') return toBuyer;
  return (
    <>
      {payments.map(status => (
        <Action
          key={status}
          look={status === 'paid' ? 'filled' : 'outlined'}
          label={t(`payments.${status}.action`)}
          {...acting(status)}
        />
      ))}
      {payments.length > 0 && quantity > 1 && (
        <Text className="w-full text-sm text-muted">
          {t('payments.wholeOrder')}
        </Text>
      )}
      <Action
        label={t('edit.action')}
        onPress={() =>
          navigate('EditGuest', { eventId: event.id, ticketId: id })
        }
      />
      <Action label={t('code.action')} onPress={() => setShowsCode(true)} />
      {mail && Boolean(attendee.holderEmail) && (
        <Action label={t('resend.action')} {...acting('resend')} />
      )}
      <Action
        label={t('newCode.action')}
        busy={newCode.isPending}
        onPress={newCode.ask}
      />
      {toBuyer}
      <Action
        look="danger"
        label={t('cancel.action', { count: 1 })}
        {...acting('cancel')}
      />
      {showsCode && (
        <CodeSheet
          event={event}
          ticket={attendee}
          onClose={() => setShowsCode(false)}
        />
      )}
    </>
  );
}

export default function Details({ isWide, ...props }) {
  return (
    <View
      className={`border-t border-line p-3 ${isWide ? 'flex-row items-start gap-12 pl-12' : 'gap-3'}`}
    >
      <View className={`gap-2 ${isWide ? 'flex-1' : ''}`}>
        <Facts {...props} />
      </View>
      <View className={`flex-row flex-wrap gap-2 ${isWide ? 'flex-1' : ''}`}>
        <Actions {...props} />
      </View>
    </View>
  );
}
