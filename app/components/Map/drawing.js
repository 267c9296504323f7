// What lies in a view `{ camera, width, height }`, in the view's own pixels.
import { TILE, clamp, project, worldWidth } from './mercator';
import { countryRings } from './outline';

// Far points are pulled in to this many pixels, which a GPU can still draw.
const REACH = 8000;
const MIN_STEP_PIXELS = 2;
const SUBDOMAINS = 'abc';

let shapes;

function toShape(ring) {
  const points = ring.map(project);
  const [xs, ys] = ['x', 'y'].map(axis => points.map(point => point[axis]));
  return {
    points,
    low: { x: Math.min(...xs), y: Math.min(...ys) },
    high: { x: Math.max(...xs), y: Math.max(...ys) },
  };
}

function frameOf({ camera, width, height }) {
  const scale = worldWidth(camera.zoom);
  const { x, y } = project(camera);
  return { scale, left: x * scale - width / 2, top: y * scale - height / 2 };
}

function pathOf(points, { scale, left, top }) {
  const kept = [];
  for (const point of points) {
    const x = Math.round(clamp(point.x * scale - left, -REACH, REACH));
    const y = Math.round(clamp(point.y * scale - top, -REACH, REACH));
    const [lastX, lastY] = kept.at(-1) ?? [Infinity, Infinity];
    if (Math.abs(x - lastX) + Math.abs(y - lastY) >= MIN_STEP_PIXELS) {
      kept.push([x, y]);
    }
  }
  return `M${kept.join('L')}Z`;
}

/** The countries, as an SVG path. */
export function outlinePath(view) {
  shapes ??= countryRings().map(toShape);
  const { scale, top, left: nearest } = frameOf(view);
  return [nearest - scale, nearest, nearest + scale]
    .flatMap(left =>
      shapes
        .filter(
          ({ low, high }) =>
            high.x * scale > left &&
            low.x * scale < left + view.width &&
            high.y * scale > top &&
            low.y * scale < top + view.height,
        )
        .map(({ points }) => pathOf(points, { scale, left, top })),
    )
    .join('');
}

function tilesAcross(start, length) {
  const first = Math.floor(start / TILE);
  const count = Math.ceil((start + length) / TILE) - first;
  return Array.from({ length: count }, (_, at) => first + at);
}

/** `{ key, uri, left, top }` of each tile, for a whole zoom and a URL's template. */
export function tilesIn(view, template) {
  const { left, top } = frameOf(view);
  const z = view.camera.zoom;
  const count = 2 ** z;
  const rows = tilesAcross(top, view.height).filter(y => y >= 0 && y < count);
  return tilesAcross(left, view.width).flatMap(column =>
    rows.map(y => {
      const x = ((column % count) + count) % count;
      const values = { x, y, z, s: SUBDOMAINS[(x + y) % SUBDOMAINS.length] };
      return {
        key: `${z} ${column} ${y}`,
        uri: template.replace(/\{(\w)\}/g, (_, name) => values[name] ?? ''),
        left: column * TILE - left,
        top: y * TILE - top,
      };
    }),
  );
}
