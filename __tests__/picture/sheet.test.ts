import { Sheet } from '../../src/panorama/picture/sheet';

test('a view that tilts up into the sky while it is being shaded is finished', () => {
  const sheet = new Sheet(null, null, { strips: 36 });
  const band = (bottom: number, top: number) => ({
    left: 0,
    right: 10,
    bottom,
    top,
  });
  const low = sheet.order(band(10, 30), 5);
  const high = sheet.order(band(20, 50), 5);
  sheet.receive(low, 0);
  sheet.receive(high, 0);
  expect(sheet.readiness(band(10, 50))).toBe(1);
});
