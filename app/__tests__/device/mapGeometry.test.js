import fc from 'fast-check';
import { getDistance } from 'geolib';

import { fitInto, placeLabels, regionOf, scaleBar, thinned } from '../../components/Map/geometry';

const area = { width: 320, height: 260 };
const size = { width: 96, height: 44 };
const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });

test('any places fit inside the picture, with a scale bar that fits too', () => {
  const places = fc.array(fc.record({ lat: degrees(90), lng: degrees(180) }), { minLength: 1 });
  const fits = fc.property(places, (all) => {
    const { toPixel, metresPerPixel } = fitInto(all, area, 40);
    const inside = ({ x, y }) => x > 39 && x < area.width - 39 && y > 39 && y < area.height - 39;
    return all.map(toPixel).every(inside) && scaleBar(metresPerPixel, 90).pixels <= 90.001;
  });
  expect(fc.check(fits, { seed: 6 }).counterexample).toBeNull();
});

test('the scale is true, and north is up', () => {
  const [south, north] = [
    { lat: 59.9, lng: 10.7 },
    { lat: 59.95, lng: 10.9 },
  ];
  const { toPixel, metresPerPixel } = fitInto([south, north], area, 40);
  const [a, b] = [south, north].map(toPixel);
  expect((Math.hypot(a.x - b.x, a.y - b.y) * metresPerPixel) / getDistance(south, north)).toBeCloseTo(1, 2);
  expect(b.y).toBeLessThan(a.y);
  expect(scaleBar(30, 90)).toEqual({ label: '2 km', pixels: 2000 / 30 });
});

test('a route across the date line goes the short way', () => {
  const region = regionOf([179.9, -179.7].map((lng) => ({ lat: -16.8, lng })));
  expect(region.longitudeDelta).toBeCloseTo(0.4);
  expect(region.longitude).toBeCloseTo(-179.9);
});

test('10,000 points thin to what can be seen', () => {
  const pixels = Array.from({ length: 10_000 }, (_, index) => ({ x: index / 40, y: 0 }));
  expect(thinned(pixels, 1.5).length).toBeLessThan(170);
});

test('vehicles at one depot get labels that do not cover each other, while there is room', () => {
  const boxes = placeLabels(Array(30).fill({ x: 160, y: 130 }), { size, area, reserved: [], line: [] });
  const placed = boxes.filter(Boolean);
  const covers = (a, b) => a !== b && Math.abs(a.x - b.x) < size.width && Math.abs(a.y - b.y) < size.height;
  expect(placed.length).toBeGreaterThanOrEqual(6);
  expect(placed.filter((a) => placed.some((b) => covers(a, b)))).toEqual([]);
  expect(boxes.at(-1)).toBeNull();
});
