import { nativeSensor } from './nativeSensor';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState, Platform } from 'react-native';
import { CompassCorrection } from '../../src/components/sensor/CompassCorrection';
import { SensorButton } from '../../src/components/sensor/SensorButton';
import { SensorModeProvider } from '../../src/context/SensorModeContext';
import { SettingsProvider } from '../../src/context/SettingsContext';
import { orientationSensor } from '../../src/device/orientationSensor';

const mockPanorama = { point: jest.fn(), viewpoint: null, opening: 'restored' };
const mockOffset = { offsetDeg: 0, reset: jest.fn() };
let mockViewOnTop = true;

jest.mock('../../src/context/PanoramaContext', () => ({
  usePanorama: () => mockPanorama,
  useCompassOffset: () => mockOffset,
}));
jest.mock('../../src/context/ToastContext', () => ({
  useToast: () => ({ show: jest.fn() }),
}));
jest.mock('../../src/navigation/routes', () => ({
  useViewOnTop: () => mockViewOnTop,
}));

// Upright in portrait, the back facing magnetic east.
const FACING_EAST = {
  android: { qx: 0.5, qy: -0.5, qz: -0.5, qw: 0.5, screenRotation: 0 },
  ios: {
    qx: 0,
    qy: -Math.SQRT1_2,
    qz: -Math.SQRT1_2,
    qw: 0,
    screenRotation: 0,
  },
}[Platform.OS];

const onRender = jest.fn();
const controls = () => (
  <SettingsProvider>
    <Profiler id="controls" onRender={onRender}>
      <SensorModeProvider>
        <SensorButton />
        <CompassCorrection />
      </SensorModeProvider>
    </Profiler>
  </SettingsProvider>
);
const settled = (action = () => {}) => act(async () => action());
const tap = testID =>
  settled(() => fireEvent.press(screen.getByTestId(testID)));

async function start() {
  render(controls());
  await screen.findByTestId('sensor-button');
  await settled();
}

function setAppState(state) {
  AppState.currentState = state;
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return settled(() => calls.forEach(([, listener]) => listener(state)));
}

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
  mockViewOnTop = true;
  mockOffset.offsetDeg = 0;
});

test('a tap makes the view follow the phone, with no rendering for a reading', async () => {
  await start();
  expect(nativeSensor.running).toBe(false);
  await tap('sensor-button');
  expect(screen.getByRole('switch')).toBeChecked();
  expect(nativeSensor.intervalAtStartMs).toBe(16);
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);

  onRender.mockClear();
  await settled(() => nativeSensor.emit(FACING_EAST));
  expect(mockPanorama.point).toHaveBeenLastCalledWith({
    headingDeg: expect.closeTo(90),
    pitchDeg: expect.closeTo(0),
    rollDeg: expect.closeTo(0),
  });
  nativeSensor.emit({ ...FACING_EAST, screenRotation: 90 });
  expect(mockPanorama.point.mock.lastCall[0].rollDeg).toBeCloseTo(90);
  expect(onRender).not.toHaveBeenCalled();

  await tap('sensor-button');
  expect(nativeSensor.running).toBe(false);
  expect(mockPanorama.point).toHaveBeenLastCalledWith(null);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('the sensor rests in the background and under another screen', async () => {
  await start();
  await tap('sensor-button');
  await setAppState('background');
  expect(nativeSensor.running).toBe(false);
  await setAppState('active');
  expect(nativeSensor.running).toBe(true);
  mockViewOnTop = false;
  screen.rerender(controls());
  expect(nativeSensor.running).toBe(false);
  expect(screen.getByRole('switch')).toBeChecked();
});

test('the mode comes back with the last view', async () => {
  await start();
  await tap('sensor-button');
  screen.unmount();
  expect(nativeSensor.running).toBe(false);
  await start();
  expect(nativeSensor.running).toBe(true);
});

test('a correction shows while the mode is on, and a tap resets it', async () => {
  mockOffset.offsetDeg = -4.26;
  await start();
  expect(screen.queryByTestId('compass-correction')).toBeNull();
  await tap('sensor-button');
  expect(screen.getByText('Compass −4.3°')).toBeOnTheScreen();
  await tap('compass-correction');
  expect(mockOffset.reset).toHaveBeenCalledTimes(1);
});

test('a watch that is stopped at once leaves no sensor running', async () => {
  orientationSensor.watch(jest.fn(), jest.fn())();
  await settled();
  expect(nativeSensor.running).toBe(false);
});
