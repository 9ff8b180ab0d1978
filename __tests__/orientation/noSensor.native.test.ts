// A file of its own, since the library remembers its first answer.
import { nativeSensor } from './nativeSensor';
import { orientationSensor } from '../../src/device/orientationSensor';
import { SensorMode } from '../../src/lib/orientation/sensorMode';

test('a phone with no compass has the mode disabled, and a tap says why', async () => {
  nativeSensor.present = false;
  const hint = jest.fn();
  const mode = new SensorMode({
    sensor: orientationSensor,
    point: jest.fn(),
    viewpoint: () => null,
    keepAwake: jest.fn(),
    hint,
  });
  mode.setVisible(true);
  await mode.checkSensor();
  expect(mode.state.get().available).toBe(false);
  expect(hint).not.toHaveBeenCalled();

  mode.setActive(true);
  await new Promise(setImmediate);
  expect(hint.mock.calls).toEqual([['missing']]);
  expect(mode.state.get()).toEqual({ active: false, available: false });
  expect(nativeSensor.running).toBe(false);
});
