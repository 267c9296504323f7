import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { usePrinting, useTicketCode } from '../../hooks/guests/usePrinting';
import { nameOf } from '../../utils/attendeeWords';
import { Button, Pending, Sheet } from '../common';
import Code from '../Ticket/Code';

/** A guest with no address takes a photograph of this, or has it printed. */
export default function CodeSheet({ event, ticket, onClose }) {
  const { t } = useTranslation('guests');
  const query = useTicketCode(event.id, ticket.id);
  const printing = usePrinting(event, () => [ticket.id]);
  const code = query.data?.code;
  return (
    <Sheet title={nameOf(ticket, t)} onClose={onClose}>
      {!query.data && <Pending query={query} />}
      {query.data && !code && (
        <Text className="text-base text-ink">{t('code.none')}</Text>
      )}
      {Boolean(code) && (
        <>
          <Code code={code} />
          <Button
            icon="print-outline"
            label={t('print.action')}
            busy={printing.isPending}
            onPress={() => printing.mutate('tickets')}
          />
        </>
      )}
    </Sheet>
  );
}
