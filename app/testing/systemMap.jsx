// Stands in for react-native-maps, whose views exist only on a phone.
import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

export default function MapView({ ref, onRegionChangeComplete, ...view }) {
  useImperativeHandle(ref, () => ({ animateToRegion: onRegionChangeComplete }));
  return <View {...view} />;
}

export function Marker(marker) {
  return <Pressable role="button" {...marker} />;
}
