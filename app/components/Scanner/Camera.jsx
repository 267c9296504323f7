import { CameraView } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

const LOOK_EVERY_MS = 40;
const QR_ONLY = { barcodeTypes: ['qr'] };
const SIDES = ['back', 'front'];

/** A `cameraId` is a side, or one of an iPhone's back lenses by its name. */
export default function Camera({
  cameraId = SIDES[0],
  torch,
  onLook,
  onCameras,
  onBroken,
}) {
  // The camera reports codes one by one, and never that it sees none.
  const seen = useRef([]);
  useEffect(() => {
    const timer = setInterval(
      () => onLook(seen.current.splice(0)),
      LOOK_EVERY_MS,
    );
    return () => clearInterval(timer);
  }, [onLook]);

  const [backLenses, setBackLenses] = useState([]);
  useEffect(
    () => onCameras({ ids: [...SIDES, ...backLenses], current: cameraId }),
    [onCameras, backLenses, cameraId],
  );

  const facing = cameraId === 'front' ? 'front' : 'back';
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing={facing}
      selectedLens={SIDES.includes(cameraId) ? undefined : cameraId}
      enableTorch={torch}
      barcodeScannerSettings={QR_ONLY}
      onAvailableLensesChanged={({ lenses }) => {
        if (facing === 'back' && lenses.length > 1) setBackLenses(lenses);
      }}
      onCameraReady={() => onBroken(false)}
      onMountError={() => onBroken(true)}
      onBarcodeScanned={({ data }) => seen.current.push(data ?? '')}
    />
  );
}
