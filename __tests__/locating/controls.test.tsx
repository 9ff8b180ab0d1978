// The flows that only a phone has, with the real provider and controls.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { LocateButton } from '../../src/components/locating/LocateButton';
import { LocatePrompt } from '../../src/components/locating/LocatePrompt';
import { LocateStatus } from '../../src/components/locating/LocateStatus';
import { LocatingProvider } from '../../src/context/LocatingContext';
import type { Move, PanoramaEvents } from '../../src/context/panoramaApi';
import { SettingsProvider } from '../../src/context/SettingsContext';
import { onForegroundChange } from '../../src/device/appState';
import * as permission from '../../src/device/locationPermission';
import { watchFixes } from '../../src/device/position';
import { Emitter } from '../../src/lib/signals';
import { standingAt } from '../../src/lib/viewpoint';
import { GORNERGRAT, north } from './simulation';

const events = new Emitter<PanoramaEvents>();
const mockPanorama = {
  opening: 'link',
  viewpoint: standingAt(north(9000)),
  look: { headingDeg: 123, pitchDeg: -60, rollDeg: 0, fovDeg: 5 },
  move: jest.fn((move: Move) => events.emit('moved', move)),
  markUser: jest.fn(),
  on: events.on.bind(events),
};
const mockSensor = {
  active: false,
  setActive: jest.fn(),
  setUserPosition: jest.fn(),
};
const mockToast = { show: jest.fn() };

jest.mock('../../src/context/PanoramaContext', () => ({
  usePanorama: () => mockPanorama,
}));
jest.mock('../../src/context/SensorModeContext', () => ({
  useSensorMode: () => mockSensor,
}));
jest.mock('../../src/context/ToastContext', () => ({
  useToast: () => mockToast,
}));
jest.mock('../../src/context/NameSearchContext', () => ({
  useNameSearch: () => ({}),
}));
jest.mock('../../src/navigation/routes', () => ({ useViewOnTop: () => true }));
jest.mock('../../src/hooks/useReducedMotion', () => ({
  useReducedMotion: () => true,
}));
jest.mock('../../src/device/position', () => ({ watchFixes: jest.fn() }));
jest.mock('../../src/device/locationPermission');
jest.mock('../../src/device/appState');

const system = jest.mocked(permission);
const stopWatch = jest.fn();
const receiver = () => jest.mocked(watchFixes).mock.lastCall![1];
const press = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));
const expectPill = (text: string) =>
  expect(screen.getByTestId('locate-status')).toHaveTextContent(text);

const report = (accuracyM: number) =>
  act(async () =>
    receiver().onFix({
      ...GORNERGRAT,
      accuracyM,
      altitudeM: null,
      altitudeAccuracyM: null,
      speedMps: null,
      atMs: Date.now(),
    }),
  );

const leaveAndReturn = () =>
  act(async () =>
    [false, true].forEach(foreground =>
      jest.mocked(onForegroundChange).mock.lastCall![0](foreground),
    ),
  );

function systemSays(
  access: Awaited<ReturnType<typeof permission.checkAccess>>,
) {
  [system.checkAccess, system.requestAccess, system.requestPrecise].forEach(
    call => call.mockResolvedValue(access),
  );
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest
    .requireMock('../../src/device/appState')
    .isForeground.mockReturnValue(true);
  jest.mocked(onForegroundChange).mockReturnValue(() => {});
  jest.mocked(watchFixes).mockReturnValue(stopWatch);
  system.onAccessChange.mockReturnValue(() => {});
  system.openSettingsPage.mockResolvedValue();
  systemSays('unasked');
  render(
    <SettingsProvider>
      <LocatingProvider>
        <LocateStatus />
        <LocatePrompt />
        <LocateButton />
      </LocatingProvider>
    </SettingsProvider>,
  );
  await act(async () => {});
});

it('blocked, then switched off: opens each settings page and carries on', async () => {
  systemSays('blocked');
  await press('Go to my location');
  await press('Open settings');
  systemSays('precise');
  await leaveAndReturn();
  await act(async () => receiver().onRefused());
  await press('Open location settings');
  await leaveAndReturn();
  await report(8);
  expectPill('You are here · ±8 m');
  expect(system.openSettingsPage.mock.calls).toEqual([
    ['appSettings'],
    ['deviceSettings'],
  ]);
});

it('approximate: goes there, says so, and becomes precise on request', async () => {
  systemSays('approximate');
  await press('Go to my location');
  await report(2000);
  expectPill('Approximate · ±2 km');
  systemSays('precise');
  await press('Use precise location');
  await report(8);
  expectPill('You are here · ±8 m');
  expect(screen.queryByTestId('locate-prompt')).toBeNull();
});

it('a failing permission request does not hang the button', async () => {
  system.requestAccess.mockRejectedValue(
    new Error('Not attached to an Activity'),
  );
  await press('Go to my location');
  expect(screen.getByRole('button', { name: 'Ask again' })).toBeTruthy();
});

it('eases the look; "Back" restores it; the mark on the terrain returns; unmounting stops the watch', async () => {
  systemSays('precise');
  await press('Go to my location');
  await report(8);
  expect(mockPanorama.move.mock.lastCall![0].look).toEqual({
    pitchDeg: 0,
    fovDeg: 60,
  });
  expect(mockSensor.setUserPosition).toHaveBeenCalledWith(
    expect.objectContaining(GORNERGRAT),
  );

  act(() => mockToast.show.mock.lastCall[1].onPress());
  expect(mockPanorama.move.mock.lastCall![0]).toMatchObject({
    viewpoint: north(9000),
    look: mockPanorama.look,
  });
  expect(mockPanorama.markUser).toHaveBeenLastCalledWith(
    expect.objectContaining(GORNERGRAT),
  );

  act(() => events.emit('userTapped', undefined));
  expect(mockPanorama.move.mock.lastCall![0]).toMatchObject({
    viewpoint: GORNERGRAT,
    cause: 'locating',
  });
  expect(mockPanorama.markUser).toHaveBeenLastCalledWith(null);

  screen.unmount();
  expect(stopWatch).toHaveBeenCalledTimes(1);
});
