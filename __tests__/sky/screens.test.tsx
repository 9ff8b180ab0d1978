import './nativePickers';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { IconButton } from '../../src/components/common/IconButton';
import { TimeChip } from '../../src/components/sky/TimeChip';
import { useSkyActions } from '../../src/components/sky/useSkyActions';
import { SettingsProvider } from '../../src/context/SettingsContext';
import { PanoramaHost } from '../../src/host/panoramaHost';
import { standingAt } from '../../src/lib/viewpoint';
import { i18n } from '../../src/locales';
import { Info } from '../../src/screens/Info';
import { SetTime } from '../../src/screens/SetTime';
import { Settings } from '../../src/screens/Settings';

let mockHost: PanoramaHost;
const mockToast = { show: jest.fn() };
const mockNavigation = { navigate: jest.fn(), goBack: jest.fn() };
const mockSensorMode = { setActive: jest.fn() };

jest.mock('../../src/context/PanoramaContext', () => ({
  usePanorama: () => mockHost,
  usePanoramaHost: () => mockHost,
}));
jest.mock('../../src/context/ToastContext', () => ({
  useToast: () => mockToast,
  useShownToast: () => null,
}));
jest.mock('../../src/context/SensorModeContext', () => ({
  useSensorMode: () => mockSensorMode,
}));
jest.mock('../../src/context/AreasContext', () => ({
  useAreas: () => [{ credits: ['SRTM', 'GLAMOS'] }, { credits: ['SRTM'] }],
}));
jest.mock('../../src/navigation/routes', () => ({
  useAppNavigation: () => mockNavigation,
}));
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

const FULL_MOON = Date.parse('2027-01-22T20:00Z');
const settled = (action = () => {}) => act(async () => action());
const tap = (testID: string) =>
  settled(() => fireEvent.press(screen.getByTestId(testID)));

async function show(content) {
  render(<SettingsProvider>{content}</SettingsProvider>);
  await settled();
}

/** Answers the system's picker as its native side does on GMT. */
async function pick(local: string) {
  const timestamp = Date.parse(`${local}Z`);
  if (Platform.OS === 'ios') {
    const picker = screen.getByTestId('time-field');
    expect(picker.props.timeZoneName).toBe('GMT');
    return settled(() => picker.props.onChange({ nativeEvent: { timestamp } }));
  }
  const open = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ mode, value, onValueChange }) => {
      const [day, time] = (
        mode === 'date'
          ? [local, value.toISOString()]
          : [value.toISOString(), local]
      ).map(text => text.slice(0, 16).split('T'));
      onValueChange(null, new Date(`${day[0]}T${time[1]}Z`));
    });
  await tap('time-field');
  expect(
    open.mock.calls.map(([{ mode, timeZoneName }]) => [mode, timeZoneName]),
  ).toEqual([
    ['date', 'GMT'],
    ['time', 'GMT'],
  ]);
  open.mockRestore();
}

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
  mockHost = new PanoramaHost();
  mockHost.viewer.show(standingAt({ lat: 45.9835, lon: 7.7845 }), 'jump');
});

describe('Set time', () => {
  test('takes the time at the viewpoint, until Now is chosen', async () => {
    await show(<SetTime />);
    await pick('2027-01-22T21:00');
    expect(mockHost.time.value.get()).toBe(FULL_MOON);
    expect(screen.getByTestId('time-zone')).toHaveTextContent(
      /Europe\/Zurich, UTC\+1$/,
    );
    expect(screen.getByTestId('moon-phase')).toHaveTextContent(
      /Moon 100\s%Above/,
    );
    await tap('time-now');
    expect(mockHost.time.value.get()).toBeNull();
    expect(mockNavigation.goBack).toHaveBeenCalledTimes(1);
  });

  test('says so when the clocks skip the time', async () => {
    await show(<SetTime />);
    await pick('2027-03-28T02:30');
    expect(screen.getByRole('alert')).toHaveTextContent(/skip.*3:30/);
    expect(screen.getByTestId('time-zone')).toHaveTextContent(/UTC\+2$/);
  });

  test('uses the phone’s zone before there is a viewpoint', async () => {
    mockHost = new PanoramaHost();
    await show(<SetTime />);
    expect(screen.getByTestId('time-zone')).toHaveTextContent(
      /phone’s time.*Europe\/Paris/,
    );
  });
});

describe('the time’s chip', () => {
  test('turns to the moon without moving the viewer, and leads back to now', async () => {
    const moved = jest.fn();
    mockHost.on('moved', moved);
    await show(<TimeChip />);
    expect(screen.queryByTestId('time-chip')).toBeNull();
    await settled(() => mockHost.time.set(FULL_MOON));
    await tap('time-chip');
    expect(mockHost.look).toMatchObject({
      headingDeg: expect.closeTo(97.2, 1),
      pitchDeg: expect.closeTo(33.8, 1),
    });
    expect(mockSensorMode.setActive).toHaveBeenCalledWith(false);
    expect(moved).not.toHaveBeenCalled();
    await tap('back-to-now');
    expect(screen.queryByTestId('time-chip')).toBeNull();
  });

  test('says when the moon is down, and keeps the view level', async () => {
    mockHost.time.set(Date.parse('2027-06-21T06:00Z'));
    await show(<TimeChip />);
    await tap('time-chip');
    expect(mockHost.look).toMatchObject({
      headingDeg: expect.closeTo(240.7, 1),
      pitchDeg: 0,
    });
    expect(mockToast.show).toHaveBeenCalledWith(
      expect.stringContaining('below the horizon'),
    );
  });
});

describe('Settings', () => {
  test('start from the phone’s units, and keep a choice', async () => {
    jest
      .spyOn(require('../../src/device/locale'), 'deviceUnits')
      .mockReturnValue('imperial');
    await show(<Settings />);
    expect(screen.getByTestId('units-imperial')).toBeChecked();
    await tap('units-metric');
    await tap('dark-switch');
    await tap('smoothing-strong');
    screen.unmount();
    await show(<Settings />);
    for (const testID of ['units-metric', 'dark-switch', 'smoothing-strong']) {
      expect(screen.getByTestId(testID)).toBeChecked();
    }
  });

  test('offer each language that has texts, and the way back to the phone’s', async () => {
    i18n.addResourceBundle(
      'de',
      'sky',
      { settings: { title: 'Einstellungen' } },
      true,
    );
    await show(<Settings />);
    await tap('language-row');
    await settled(() =>
      fireEvent.press(screen.getByRole('radio', { name: 'Deutsch' })),
    );
    expect(screen.getByText('Einstellungen')).toBeOnTheScreen();
    await tap('language-phone');
    screen.unmount();
    await show(<Settings />);
    expect(i18n.language).toBe('en-US');
    expect(screen.getByTestId('language-row')).toHaveTextContent(
      /Same as the phone/,
    );
  });

  test('say when a change could not be stored', async () => {
    await show(<Settings />);
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('full'));
    await tap('dark-switch');
    expect(screen.getByTestId('dark-switch')).toBeChecked();
    expect(mockToast.show).toHaveBeenCalledWith(
      expect.stringContaining('could not be saved'),
    );
  });
});

test('Info credits each source of the downloaded areas once', async () => {
  await show(<Info />);
  expect(screen.getByTestId('area-credits')).toHaveTextContent('SRTMGLAMOS');
  expect(screen.getByTestId('credit-satellite')).toHaveTextContent(
    /EOX IT Services/,
  );
});

describe('Open in maps', () => {
  const MapsButton = () => <IconButton {...useSkyActions().openInMaps} />;

  test('hands the viewpoint to the system, and says if nothing takes it', async () => {
    jest
      .mocked(Linking.openURL)
      .mockRejectedValueOnce(new Error('No Activity found'));
    await show(<MapsButton />);
    await tap('open-in-maps-button');
    expect(Linking.openURL).toHaveBeenCalledWith(
      {
        android: 'geo:45.983500,7.784500?q=45.983500,7.784500',
        ios: 'https://maps.apple.com/?ll=45.983500,7.784500&q=Viewpoint',
      }[Platform.OS],
    );
    expect(mockToast.show).toHaveBeenCalledWith(
      expect.stringContaining('No maps app'),
    );
  });

  test('asks for a place first', async () => {
    mockHost = new PanoramaHost();
    await show(<MapsButton />);
    await tap('open-in-maps-button');
    expect(Linking.openURL).not.toHaveBeenCalled();
    expect(mockToast.show).toHaveBeenCalledWith(
      expect.stringContaining('Choose a place'),
    );
  });
});
