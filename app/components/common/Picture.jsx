import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useServerUrl } from '../../hooks/common/useServer';

/**
 * An upload's `url`, filling a box that `className` sizes. `children` show
 * while there is none. Without a `label`, screen readers pass over it.
 */
export default function Picture({ url, label, className = '', children }) {
  const [serverUrl] = useServerUrl();
  return (
    <View
      className={`items-center justify-center overflow-hidden ${className}`}
    >
      {url ? (
        <Image
          source={{ uri: serverUrl + url }}
          recyclingKey={url}
          contentFit="cover"
          accessible={Boolean(label)}
          accessibilityLabel={label ?? ''}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        children
      )}
    </View>
  );
}
