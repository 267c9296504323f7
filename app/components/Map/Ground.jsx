import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../hooks/common/useColors';
import { outlinePath, tilesIn } from './drawing';
import { TILE } from './mercator';

const TILE_STYLE = { position: 'absolute', width: TILE, height: TILE };
// OpenStreetMap's tile policy blocks a library's own User-Agent.
const TILE_HEADERS = {
  'User-Agent': `Foyer/${Constants.expoConfig?.version} (event tickets app)`,
};

function Ground({ tilesUrl, camera, width, height }) {
  const colors = useColors();
  const view = { camera, width, height };
  if (tilesUrl) {
    return tilesIn(view, tilesUrl).map(({ key, uri, ...place }) => (
      <Image
        key={key}
        source={{ uri, headers: TILE_HEADERS }}
        style={[TILE_STYLE, place]}
      />
    ));
  }
  return (
    <Svg width={width} height={height}>
      <Path d={outlinePath(view)} fill={colors.land} stroke={colors.line} />
    </Svg>
  );
}

export default memo(Ground);
