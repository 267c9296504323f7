import { CameraView } from 'expo-camera';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

const LOOK_EVERY_MS = 40;
const QR_ONLY = { barcodeTypes: ['qr'] };

export default function Camera({ torch, onLook }) {
  // The camera reports codes one by one, and never that it sees none.
  const seen = useRef([]);
  useEffect(() => {
    const timer = setInterval(
      () => onLook(seen.current.splice(0)),
      LOOK_EVERY_MS,
    );
    return () => clearInterval(timer);
  }, [onLook]);
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={({ data }) => seen.current.push(data ?? '')}
    />
  );
}
