import {
  formatBytes,
  formatCoordinates,
  formatDistance,
  formatHeight,
} from '../../src/lib/format';

it.each([
  [4478, 'metric', 'en', '4,478 m'],
  [4478, 'imperial', 'en', '14,692 ft'],
  [4478, 'metric', 'de', '4.478 m'],
  [-430.4, 'metric', 'en', '-430 m'],
  [-0.3, 'metric', 'en', '0 m'],
] as const)(
  'writes a height of %d m in %s %s',
  (eleM, units, language, text) => {
    expect(formatHeight(eleM, units, language)).toBe(text);
  },
);

it.each([
  [8, '8 m', '26 ft'],
  [999.6, '1 km', '0.6 mi'],
  [2440, '2.4 km', '1.5 mi'],
  [1_237_400, '1,237 km', '769 mi'],
])('writes a distance of %d m', (lengthM, metric, imperial) => {
  expect(formatDistance(lengthM, 'metric', 'en')).toBe(metric);
  expect(formatDistance(lengthM, 'imperial', 'en')).toBe(imperial);
});

it.each([
  [45.9835, 7.7845, '45.9835° N, 7.7845° E'],
  [-32.65, -70.01, '32.6500° S, 70.0100° W'],
  [-0.00001, -0.00001, '0.0000° N, 0.0000° E'],
])('writes the position %d, %d', (lat, lon, text) => {
  expect(formatCoordinates({ lat, lon }, 'en')).toBe(text);
});

it.each([
  [0, '0 kB'],
  [12, '1 kB'],
  [999_400, '1 MB'],
  [4_240_000, '4.2 MB'],
  [18_400_000, '18 MB'],
  [999_900_000, '1 GB'],
])('writes %d bytes', (bytes, text) => {
  expect(formatBytes(bytes, 'en')).toBe(text);
});
