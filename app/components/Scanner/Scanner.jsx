import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStableCallback } from '../../hooks/common/useStableCallback';
import { prepareSignals } from '../../services/device/signals';
import Camera from './Camera';
import { createCodeWatch } from './codeWatch';

/** Fills its parent with the camera. A code held in view fires once. */
export default function Scanner({ onCode, torch = false, paused = false }) {
  const [watch] = useState(createCodeWatch);
  const onLook = useStableCallback(texts => {
    const text = watch(texts, { now: performance.now(), paused });
    if (text !== null) onCode(text);
  });
  useEffect(prepareSignals, []);
  return (
    <View aria-hidden className="absolute inset-0 bg-night">
      <Camera torch={torch} onLook={onLook} />
    </View>
  );
}
