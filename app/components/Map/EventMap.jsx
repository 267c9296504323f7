import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { Pending } from '../common';
import { loadMap } from './loadMap';

const UNMEASURED = { width: 360, height: 240 };

/**
 * A map of `pins` (`{ lat, lng, title?, count?, box? }`) that shows `radiusKm`
 * around `center`. `onPick` hears the `{ lat, lng }` of a tap, `onPinPress` a
 * pin or a cluster that no zoom would split, and `onViewChange` the box in
 * view. `position` is the user's. A `still` map takes no gestures. `className`
 * gives it its height.
 */
export default function EventMap({ className = 'h-60', ...map }) {
  const [size, setSize] = useState(UNMEASURED);
  const code = useQuery({
    queryKey: ['mapCode'],
    queryFn: async () => (await loadMap()).default,
    staleTime: Infinity,
  });
  const ClusteredMap = code.data;
  return (
    <View
      className={`overflow-hidden rounded-xl border border-line bg-sea ${className}`}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered by another measures nothing on the web.
        if (layout.width > 0 && layout.height > 0) setSize(layout);
      }}
    >
      {ClusteredMap ? (
        <ClusteredMap {...map} width={size.width} height={size.height} />
      ) : (
        <Pending query={code} />
      )}
    </View>
  );
}
