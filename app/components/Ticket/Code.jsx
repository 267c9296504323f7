import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useStayAwake } from '../../hooks/common/useStayAwake';
import { useFullBrightness } from '../../hooks/tickets/useFullBrightness';

const MAX_SIDE = 340;
const PAGE_MARGINS = 48;
// A ticket's QR is 25 modules wide, and scanners want 4 blank ones around it.
const QUIET_SHARE = 4 / 25;

/** Black on white whatever the theme: many scanners cannot read the inverse. */
export default function Code({ code }) {
  const { t } = useTranslation('tickets');
  const side = Math.min(MAX_SIDE, useWindowDimensions().width - PAGE_MARGINS);
  useStayAwake();
  useFullBrightness();
  return (
    <View
      accessible
      role="img"
      aria-label={t('ticket.qr')}
      className="self-center overflow-hidden rounded-xl"
    >
      <QRCode value={code} size={side} quietZone={side * QUIET_SHARE} />
    </View>
  );
}
