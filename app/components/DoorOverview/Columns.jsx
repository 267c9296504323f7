import { Children } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { WIDE_FROM } from '../../constants/theme';

const COLUMNS = [0, 1, 2];

/** Deals its children out over three columns on a wide screen. */
export default function Columns({ children }) {
  if (useWindowDimensions().width < WIDE_FROM) return children;
  const parts = Children.toArray(children);
  return (
    <View className="flex-row items-start gap-4">
      {COLUMNS.slice(0, parts.length).map(column => (
        <View key={column} className="flex-1 gap-4">
          {parts.filter((part, at) => at % COLUMNS.length === column)}
        </View>
      ))}
    </View>
  );
}
