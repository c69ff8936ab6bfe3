const METRES_PER_DEGREE = 111_320;

/** A parked vehicle's few metres of drift must not fill the picture. */
const SMALLEST_SPAN_METRES = 300;

const metresPerDegreeEast = (lat) => METRES_PER_DEGREE * Math.max(Math.cos((lat * Math.PI) / 180), 0.01);

/** Degrees east from one longitude to another the short way round, so that a route may cross the date line. */
const degreesEast = (from, to) => ((to - from + 540) % 360) - 180;

/** The centre and span, in degrees, of one or more `{lat, lng}`, in the shape that react-native-maps calls a region. */
export function regionOf(places, room = 1) {
  const origin = places[0].lng;
  let [south, north, west, east] = [90, -90, 0, 0];
  for (const { lat, lng } of places) {
    const across = degreesEast(origin, lng);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    west = Math.min(west, across);
    east = Math.max(east, across);
  }
  const latitude = (south + north) / 2;
  return {
    latitude,
    longitude: degreesEast(0, origin + (west + east) / 2),
    latitudeDelta: Math.max(north - south, SMALLEST_SPAN_METRES / METRES_PER_DEGREE) * room,
    longitudeDelta: Math.max(east - west, SMALLEST_SPAN_METRES / metresPerDegreeEast(latitude)) * room,
  };
}

/** Fits a region into a box, north up and at one scale both ways. `toPixel` gives a place's `{x, y}`. */
export function fitRegion(region, { width, height }, padding = 0) {
  const perDegreeEast = metresPerDegreeEast(region.latitude);
  const metresPerPixel = Math.max(
    (region.longitudeDelta * perDegreeEast) / Math.max(width - 2 * padding, 1),
    (region.latitudeDelta * METRES_PER_DEGREE) / Math.max(height - 2 * padding, 1),
  );
  const toPixel = ({ lat, lng }) => ({
    x: width / 2 + (degreesEast(region.longitude, lng) * perDegreeEast) / metresPerPixel,
    y: height / 2 - ((lat - region.latitude) * METRES_PER_DEGREE) / metresPerPixel,
  });
  return { metresPerPixel, toPixel };
}

export const fitInto = (places, area, padding) => fitRegion(regionOf(places), area, padding);

/** The longest round distance that is no wider than `widest` pixels. */
export function scaleBar(metresPerPixel, widest) {
  const most = metresPerPixel * widest;
  const magnitude = 10 ** Math.floor(Math.log10(most));
  const metres = [5, 2, 1].map((step) => step * magnitude).find((length) => length <= most);
  return { pixels: metres / metresPerPixel, label: metres < 1000 ? `${metres} m` : `${metres / 1000} km` };
}

/** Pixels without those nearer than `apart` to the last one kept, which is what makes 10,000 points quick to draw. */
export function thinned(pixels, apart) {
  let last = null;
  return pixels.filter((pixel) => {
    if (last && Math.hypot(pixel.x - last.x, pixel.y - last.y) < apart) return false;
    last = pixel;
    return true;
  });
}

export const pathThrough = (pixels) =>
  pixels.map(({ x, y }, index) => `${index ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`).join('');

const STEP = 8;
const GAP = 3;

const overlap = (a, b) =>
  a.x < b.x + b.width + GAP && b.x < a.x + a.width + GAP && a.y < b.y + b.height + GAP && b.y < a.y + a.height + GAP;

const around = ({ x, y }, reach) => ({ x: x - reach, y: y - reach, width: 2 * reach, height: 2 * reach });

const distanceTo = (box, { x, y }) => Math.hypot(box.x + box.width / 2 - x, (box.y + box.height / 2 - y) * 1.5);

/**
 * Gives each dot the nearest place for its label that covers no dot, no other label and nothing `reserved`, and if
 * there is one close by, none of the `line`. A route's two ends may share a dot.
 * @returns {({x: number, y: number, width: number, height: number}|null)[]} null where no room is left
 */
export function placeLabels(dots, { size, area, reserved, line }) {
  const covered = [...reserved, ...dots.map((dot) => around(dot, STEP))];
  const crossed = thinned(line, size.height / 2).map((pixel) => around(pixel, STEP / 2));
  let free = [];
  for (let y = STEP; y + size.height <= area.height - STEP; y += STEP) {
    for (let x = STEP; x + size.width <= area.width - STEP; x += STEP) {
      const box = { x, y, ...size };
      const hits = (other) => overlap(box, other);
      if (!covered.some(hits)) free.push({ box, penalty: crossed.some(hits) ? size.width : 0 });
    }
  }
  return dots.map((dot) => {
    if (free.length === 0) return null;
    const cost = ({ box, penalty }) => distanceTo(box, dot) + penalty;
    const { box } = free.reduce((best, next) => (cost(next) < cost(best) ? next : best));
    free = free.filter((other) => !overlap(other.box, box));
    return box;
  });
}

/** Places in groups, such that labels of this size at each group's first place don't cover one another. */
export function groupNearby(places, toPixel, size) {
  const groups = [];
  for (const place of places) {
    const box = { ...toPixel(place), ...size };
    const near = groups.find((group) => overlap(group.box, box));
    if (near) near.places.push(place);
    else groups.push({ box, places: [place] });
  }
  return groups.map((group) => group.places);
}
