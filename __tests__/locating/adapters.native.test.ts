// The libraries' own JavaScript runs here, over stand-ins for their native modules
// that answer as RNCGeolocation.mm, AndroidLocationManager.java, the iOS permission
// handlers and RNPermissionsModuleImpl.kt do.
import {
  DeviceEventEmitter,
  Linking,
  NativeModules,
  Platform,
} from 'react-native';

jest.unmock('react-native-permissions');

const receiver = {
  setConfiguration: jest.fn(),
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
  getCurrentPosition: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const permissions = {
  check: jest.fn(),
  request: jest.fn(),
  checkMultiple: jest.fn(),
  requestMultiple: jest.fn(),
  checkLocationAccuracy: jest.fn(),
  requestLocationAccuracy: jest.fn(),
  openSettings: jest.fn(),
};
Object.assign(NativeModules, {
  RNCGeolocation: receiver,
  RNPermissions: permissions,
});
const { watchFixes } = require('../../src/device/position');
const access = require('../../src/device/locationPermission');
const [[configuration]] = receiver.setConfiguration.mock.calls;

const NOW_MS = Date.UTC(2027, 0, 1);
const ON_GORNERGRAT = { latitude: 45.9835, longitude: 7.7845 };
const listener = { onFix: jest.fn(), onRefused: jest.fn() };
let stop = () => {};

const report = (coords: object, timestamp = NOW_MS) =>
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: { ...ON_GORNERGRAT, ...coords },
    timestamp,
    mocked: false,
  });
const fail = (code: number, message: string) =>
  DeviceEventEmitter.emit('geolocationError', {
    code,
    message,
    PERMISSION_DENIED: 1,
    POSITION_UNAVAILABLE: 2,
    TIMEOUT: 3,
  });
const lastFix = () => listener.onFix.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW_MS });
});
afterEach(() => stop());

it('leaves prompts to the app, and stays out of the background', () => {
  expect(configuration).toMatchObject({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });
});

it('asks for every GPS fix, and hears none once stopped', () => {
  watchFixes(true, listener)();
  expect(receiver.startObserving).toHaveBeenCalledWith({
    enableHighAccuracy: true,
    distanceFilter: 0,
  });
  expect(receiver.stopObserving).toHaveBeenCalledTimes(1);
  report({ accuracy: 5, altitude: 3100, speed: 0 });
  expect(listener.onFix).not.toHaveBeenCalled();
});

function onAndroid() {
  const FINE = 'android.permission.ACCESS_FINE_LOCATION';
  const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
  const gps = { accuracy: 4.5, altitude: 3155.4, heading: 0, speed: 0 };

  it('brings altitude down from the ellipsoid, and reads 0 as none', () => {
    stop = watchFixes(true, listener);
    report(gps);
    expect(Math.abs(lastFix().altitudeM - 3103)).toBeLessThan(4);
    report({ ...gps, altitude: 0 });
    expect(lastFix()).toMatchObject({
      altitudeM: null,
      altitudeAccuracyM: null,
      accuracyM: 4.5,
    });
  });

  it('takes a live GPS fix as new even if the clock disagrees with the satellites', () => {
    stop = watchFixes(true, listener);
    report(gps, NOW_MS - 300_000);
    expect(lastFix().atMs).toBe(NOW_MS);
  });

  it('fetches the cached fix with its true age, and leaves no second request running', () => {
    stop = watchFixes(true, listener);
    const [options, succeed] = receiver.getCurrentPosition.mock.calls[0];
    succeed({
      coords: { ...ON_GORNERGRAT, ...gps },
      timestamp: NOW_MS - 10_800_000,
    });
    expect(lastFix().atMs).toBe(NOW_MS - 10_800_000);
    expect(options.timeout).toBe(1);
  });

  it('asks the network provider only while GPS is silent', () => {
    const requests = () =>
      receiver.getCurrentPosition.mock.calls.filter(
        ([options]) => !options.enableHighAccuracy,
      );
    stop = watchFixes(true, listener);
    jest.advanceTimersByTime(15_000);
    expect(requests()).toHaveLength(2);
    requests()[1][1]({
      coords: { ...ON_GORNERGRAT, accuracy: 20, altitude: 0, speed: 0 },
      timestamp: Date.now(),
    });
    expect(lastFix().accuracyM).toBe(20);
    report(gps);
    jest.advanceTimersByTime(9000);
    stop();
    jest.advanceTimersByTime(60_000);
    expect(requests()).toHaveLength(2);
  });

  it('uses low accuracy under an approximate grant, whose fixes may be replayed late', () => {
    stop = watchFixes(false, listener);
    expect(receiver.startObserving.mock.lastCall[0].enableHighAccuracy).toBe(
      false,
    );
    report(
      { accuracy: 2000, altitude: 0, heading: 0, speed: 0 },
      NOW_MS - 400_000,
    );
    expect(lastFix().atMs).toBe(NOW_MS - 400_000);
  });

  it.each([
    [2, 'No location provider available.', 1],
    [
      1,
      "Looks like the app doesn't have the permission to access location.",
      1,
    ],
    [2, 'Provider gps is out of service.', 0],
    [3, 'Provider gps is temporarily unavailable.', 0],
  ])('error %d, "%s", is %d refusal', (code, message, refusals) => {
    stop = watchFixes(true, listener);
    fail(code, message);
    expect(listener.onRefused).toHaveBeenCalledTimes(refusals);
  });

  it.each([
    ['granted', 'granted', 'precise'],
    ['denied', 'granted', 'approximate'],
    ['blocked', 'granted', 'approximate'],
    ['denied', 'denied', 'denied'],
    ['blocked', 'blocked', 'blocked'],
  ])('fine %s and coarse %s is %s', async (fine, coarse, expected) => {
    permissions.checkMultiple.mockResolvedValue({
      [FINE]: 'denied',
      [COARSE]: 'denied',
    });
    permissions.requestMultiple.mockResolvedValue({
      [FINE]: fine,
      [COARSE]: coarse,
    });
    expect(await access.checkAccess()).toBe('unasked');
    expect(await access.requestAccess()).toBe(expected);
    expect(permissions.requestMultiple).toHaveBeenCalledWith([FINE, COARSE]);
  });

  it('shows the upgrade prompt only when precise location is asked for', async () => {
    permissions.checkMultiple.mockResolvedValue({
      [FINE]: 'denied',
      [COARSE]: 'granted',
    });
    permissions.requestMultiple.mockResolvedValue({
      [FINE]: 'granted',
      [COARSE]: 'granted',
    });
    expect(await access.requestAccess()).toBe('approximate');
    expect(await access.requestPrecise()).toBe('precise');
  });

  it("opens the app's page or the location switch", async () => {
    await access.openSettingsPage('appSettings');
    await access.openSettingsPage('deviceSettings');
    expect(permissions.openSettings.mock.calls).toEqual([['application']]);
    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS',
    );
  });
}

function onIos() {
  const gps = {
    accuracy: 4.7,
    altitude: 3103,
    altitudeAccuracy: 3.2,
    heading: -1,
    speed: -1,
  };

  it('keeps altitude as it is, and reads negative values as unknown', () => {
    stop = watchFixes(true, listener);
    report(gps);
    expect(lastFix()).toMatchObject({
      altitudeM: 3103,
      altitudeAccuracyM: 3.2,
      speedMps: null,
    });
    report({ ...gps, altitude: 0, altitudeAccuracy: -1 });
    expect(lastFix().altitudeM).toBeNull();
    report({ ...gps, latitude: 0, longitude: 0, accuracy: -1 });
    expect(listener.onFix).toHaveBeenCalledTimes(2);
  });

  it('gives the cached first fix its true age, and makes no request that would stop the watch', () => {
    stop = watchFixes(true, listener);
    report(gps, NOW_MS - 10_800_000.25);
    expect(lastFix().atMs).toBe(NOW_MS - 10_800_000.25);
    expect(receiver.getCurrentPosition).not.toHaveBeenCalled();
  });

  it.each([
    [1, 'User denied access to location services.', 1],
    [2, 'Unable to retrieve location.', 0],
    [2, 'Unable to retrieve location due to a network failure', 0],
  ])('error %d, "%s", is %d refusal', (code, message, refusals) => {
    stop = watchFixes(true, listener);
    fail(code, message);
    expect(listener.onRefused).toHaveBeenCalledTimes(refusals);
  });

  it.each([
    ['granted', 'full', 'precise'],
    ['granted', 'reduced', 'approximate'],
    ['blocked', null, 'blocked'],
    ['unavailable', null, 'blocked'],
  ])('%s with accuracy %s is %s', async (status, accuracy, expected) => {
    permissions.check.mockResolvedValue('denied');
    permissions.request.mockResolvedValue(status);
    permissions.checkLocationAccuracy.mockImplementation(async () => {
      if (!accuracy)
        throw new Error('Location permission has been blocked by the user');
      return accuracy;
    });
    expect(await access.checkAccess()).toBe('unasked');
    expect(await access.requestAccess()).toBe(expected);
    expect(permissions.request).toHaveBeenCalledWith(
      'ios.permission.LOCATION_WHEN_IN_USE',
    );
  });

  it('stays approximate when iOS declines to prompt, with a purpose that Info.plist holds', async () => {
    permissions.check.mockResolvedValue('granted');
    permissions.checkLocationAccuracy.mockResolvedValue('reduced');
    permissions.requestLocationAccuracy.mockRejectedValue(
      new Error('kCLErrorDomain error 18'),
    );
    expect(await access.requestPrecise()).toBe('approximate');
    const { readdirSync, readFileSync } = require('node:fs');
    const plist = readdirSync('ios', { recursive: true }).find((file: string) =>
      /^[^/]+\/Info\.plist$/.test(file),
    );
    const [purposeKey] = permissions.requestLocationAccuracy.mock.lastCall;
    expect(readFileSync(`ios/${plist}`, 'utf8')).toContain(
      `<key>${purposeKey}</key>`,
    );
  });
}

describe(Platform.OS, Platform.OS === 'android' ? onAndroid : onIos);
