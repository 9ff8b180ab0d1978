import fc from 'fast-check';
import { rotationOf } from '../../src/lib/orientation/rotation';
import { SensorMode } from '../../src/lib/orientation/sensorMode';

const MAGNETIC_EAST = {
  rotation: rotationOf({ headingDeg: 90, pitchDeg: 0, rollDeg: 0 }),
  worldAxes: 'eastNorthUp',
  screenRotationDeg: 0,
};

function phone(viewpoint = null) {
  const world = {
    watchers: new Set(),
    awake: false,
    attitude: null,
    hints: [],
  };
  const mode = new SensorMode({
    sensor: {
      exists: async () => true,
      watch(onReading, onTrouble) {
        const watcher = { onReading, onTrouble };
        world.watchers.add(watcher);
        return () => world.watchers.delete(watcher);
      },
    },
    point: attitude => (world.attitude = attitude),
    viewpoint: () => viewpoint,
    keepAwake: on => (world.awake = on),
    hint: trouble => world.hints.push(trouble),
  });
  mode.setVisible(true);
  return {
    mode,
    world,
    read: (reading = MAGNETIC_EAST) =>
      world.watchers.forEach(watcher => watcher.onReading(reading)),
    fail: () => world.watchers.forEach(watcher => watcher.onTrouble('refused')),
  };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-07-02T12:00Z') }));
afterEach(() => jest.useRealTimers());

test('the sensor runs and the screen stays awake exactly while the mode is on and seen', () => {
  const events = fc.constantFrom(
    'on',
    'off',
    'show',
    'hide',
    'read',
    'fail',
    'wait',
  );
  fc.assert(
    fc.property(fc.array(events, { maxLength: 40, size: 'max' }), script => {
      jest.clearAllTimers();
      const { mode, world, read, fail } = phone();
      let visible = true;
      for (const event of script) {
        const [wasActive, hints] = [
          mode.state.get().active,
          world.hints.length,
        ];
        ({
          on: () => mode.setActive(true),
          off: () => mode.setActive(false),
          show: () => mode.setVisible((visible = true)),
          hide: () => mode.setVisible((visible = false)),
          wait: () => jest.advanceTimersByTime(1700),
          read,
          fail,
        })[event]();
        const { active } = mode.state.get();
        const running = active && visible;
        expect(world.watchers.size).toBe(Number(running));
        expect(jest.getTimerCount()).toBe(Number(running));
        expect(world.awake).toBe(running);
        expect(running || world.attitude === null).toBe(true);
        const gaveUp = wasActive && !active && event !== 'off';
        expect(world.hints.length).toBe(hints + Number(gaveUp));
      }
    }),
  );
});

test("north is corrected at the user's position, or at the viewpoint until that is known", () => {
  const { mode, world, read } = phone({ lat: 80, lon: 0 });
  mode.setActive(true);
  read();
  expect(world.attitude.headingDeg).toBeCloseTo(92.59, 1);
  mode.setUserPosition({ lat: -80, lon: -120 });
  read();
  expect(world.attitude.headingDeg).toBeCloseTo(158.49, 1);
});

test('a sensor that gives only zeros counts as silent, and can be tried again', () => {
  const { mode, world, read } = phone();
  mode.setActive(true);
  jest.advanceTimersByTime(2500);
  read({ ...MAGNETIC_EAST, rotation: [0, 0, 0, 0] });
  expect(world.attitude).toBeNull();
  jest.advanceTimersByTime(500);
  expect(world.hints).toEqual(['silent']);
  expect(mode.state.get()).toEqual({ active: false, available: false });
  mode.setActive(true);
  read();
  expect(mode.state.get()).toEqual({ active: true, available: true });
});
