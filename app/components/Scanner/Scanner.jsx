import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { readTicketCode } from '../../../rules/ticketCode';
import { useStableCallback } from '../../hooks/common/useStableCallback';
import { prepareSignals } from '../../services/device/signals';
import Camera from './Camera';
import { createCodeWatch } from './codeWatch';

/**
 * Fills its parent with the camera. A code held in view fires once. `camera`
 * is what `useCamera` gives as `view`.
 */
export default function Scanner({
  onCode,
  isTicket = readTicketCode,
  paused = false,
  camera,
}) {
  const [watch] = useState(createCodeWatch);
  const onLook = useStableCallback(texts => {
    const text = watch(texts, { now: performance.now(), paused, isTicket });
    if (text !== null) onCode(text);
  });
  useEffect(prepareSignals, []);
  return (
    <View aria-hidden className="absolute inset-0 bg-night">
      <Camera {...camera} onLook={onLook} />
    </View>
  );
}
