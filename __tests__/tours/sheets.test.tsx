import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SpotSheets } from '../../src/components/place/SpotSheets';
import { TourPlayer } from '../../src/components/tours/TourPlayer';
import { RepositoryProvider } from '../../src/context/RepositoryContext';
import { ToursProvider, useTours } from '../../src/context/ToursContext';
import { PanoramaHost } from '../../src/host/panoramaHost';
import '../../src/locales';
import { memoryRepository } from '../../src/offline/memory';
import { GORNERGRAT, MATTERHORN, NIESEN } from '../host/fixtures';
import { answerAsWikipedia, PICTURE_URL } from './wikipedia';

let mockHost: PanoramaHost;
let mockOnline: boolean;
const mockNavigate = jest.fn();
const mockRouteTo = jest.fn();
const mockSensor = { active: false, setActive: jest.fn() };

jest.mock('../../src/context/PanoramaContext', () => ({
  usePanorama: () => mockHost,
  usePanoramaHost: () => mockHost,
  useViewpoint: () => mockHost.viewpoint,
}));
jest.mock('../../src/context/SettingsContext', () => ({
  useSettings: () => ({ settings: { units: 'metric', language: 'en' } }),
}));
jest.mock('../../src/context/SensorModeContext', () => ({
  useSensorMode: () => mockSensor,
}));
jest.mock('../../src/context/RoutingContext', () => ({
  useRouting: () => ({ routeTo: mockRouteTo }),
}));
jest.mock('../../src/hooks/useOnline', () => ({ useOnline: () => mockOnline }));
jest.mock('../../src/navigation/routes', () => ({
  useViewOnTop: () => true,
  useAppNavigation: () => ({ navigate: mockNavigate }),
}));

const PEAK = { ...MATTERHORN.place, wikipedia: 'en:Matterhorn' };
const POINT = { lat: 45.99, lon: 7.7, eleM: 2583 };
const TOUR = { name: 'Hörnli walk', segments: [[GORNERGRAT, NIESEN]] };
const LATER = 'Article available when online';

let tours: ReturnType<typeof useTours>;
let repository: ReturnType<typeof memoryRepository>;

const pass = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));
const say = async (message: object) => {
  act(() =>
    mockHost.link.state.get().connection.receive(JSON.stringify(message)),
  );
  await pass();
};
const tap = (place = PEAK) => say({ type: 'placeTapped', place });
const press = async (testID: string) => {
  fireEvent.press(screen.getByTestId(testID));
  await pass(300);
};

function ToursHandle() {
  tours = useTours();
  return null;
}

async function open() {
  render(
    <SafeAreaProvider>
      <RepositoryProvider repository={repository}>
        <ToursProvider>
          <ToursHandle />
          <TourPlayer />
          <SpotSheets />
        </ToursProvider>
      </RepositoryProvider>
    </SafeAreaProvider>,
  );
  await pass();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockOnline = true;
  mockHost = new PanoramaHost();
  mockHost.viewer.show(GORNERGRAT, 'jump');
  repository = memoryRepository();
  globalThis.fetch = jest.fn(async url => ({
    ok: true,
    json: async () =>
      answerAsWikipedia([{ edition: 'en', title: 'Matterhorn' }], url),
  }));
  return open();
});

describe('the Place Pane', () => {
  it('gives the facts and the source, and asks nothing offline', async () => {
    mockOnline = false;
    await tap({ ...PEAK, name: '富士山', names: { en: 'Mount Fuji' } });
    for (const text of [
      'Mount Fuji',
      'Summit · 富士山',
      '4,478 m',
      '9.8 km',
      '265° W',
      '45.9764° N, 7.6586° E',
      LATER,
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(fetch).not.toHaveBeenCalled();
    jest.mocked(Linking.openURL).mockRejectedValue(new Error('No activity'));
    await press('source-link');
    expect(
      screen.getByText(
        'No browser could open https://www.openstreetmap.org/node/26863664',
      ),
    ).toBeOnTheScreen();
  });

  it('shows the article, names the app, and has the text offline afterwards', async () => {
    await tap();
    expect(screen.getByTestId('article-picture').props.source.uri).toBe(
      PICTURE_URL,
    );
    expect(fetch.mock.calls[0][1].headers['User-Agent']).toMatch(
      /^MountainMap\/.+ \(.+\)$/,
    );
    await press('close-sheet');
    expect(screen.queryByTestId('place-pane')).toBeNull();
    mockOnline = false;
    await tap();
    expect(screen.getByTestId('article')).toHaveTextContent(
      /en: Matterhorn.*CC BY-SA/,
    );
    expect(fetch).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['2020-01-01T00:00:00.000Z', 'en: Matterhorn'],
    [new Date().toISOString(), 'Cached'],
  ])('with an article cached at %s shows "%s"', async (fetchedAt, summary) => {
    await repository.placeInfo.save({
      placeId: PEAK.id,
      language: 'en',
      summary: 'Cached',
      imageUrl: null,
      articleUrl: '',
      fetchedAt,
    });
    await tap();
    expect(screen.getByText(summary)).toBeOnTheScreen();
  });

  it.each([
    ['refused', async () => ({ ok: false, status: 429 })],
    [
      'slow',
      (_, { signal }) =>
        new Promise((__, reject) => signal.addEventListener('abort', reject)),
    ],
  ])('puts the article off when the service is %s', async (_, answer) => {
    globalThis.fetch = answer;
    await tap();
    await pass(8000);
    expect(screen.getByText(LATER)).toBeOnTheScreen();
    expect(await repository.placeInfo.get(PEAK.id, 'en')).toBeNull();
  });

  it('offers an orbit only of summits, and names a marker after the place', async () => {
    await tap({ ...PEAK, kind: 'village' });
    expect(screen.queryByTestId('spot-orbit')).toBeNull();
    await press('spot-addMarker');
    expect(mockNavigate).toHaveBeenCalledWith('MarkerForm', {
      position: { lat: PEAK.lat, lon: PEAK.lon, eleM: 4478 },
      name: 'Matterhorn',
    });
  });
});

it('the point menu routes to, orbits and stands on the point', async () => {
  const choose = async (action: string) => {
    await say({ type: 'groundPressed', point: POINT });
    await press(`spot-${action}`);
    expect(screen.queryByTestId('point-menu')).toBeNull();
  };
  await choose('routeHere');
  expect(mockRouteTo).toHaveBeenCalledWith({ lat: 45.99, lon: 7.7 });
  await choose('orbit');
  expect(screen.getByLabelText('Stop orbiting')).toBeOnTheScreen();
  expect(mockSensor.setActive).toHaveBeenCalledWith(false);
  await choose('viewFromHere');
  expect(screen.queryByTestId('orbit-player')).toBeNull();
  expect(mockHost.viewpoint).toMatchObject({ lat: 45.99, lon: 7.7 });
});

describe('the Tour Player', () => {
  it('pauses, seeks, changes speed and closes', async () => {
    act(() => tours.play(TOUR));
    fireEvent.press(screen.getByLabelText('Pause'));
    expect(screen.getByLabelText('Play')).toBeOnTheScreen();
    fireEvent(screen.getByTestId('tour-seek'), 'valueChange', 40);
    expect(
      screen.getByLabelText('Position in the tour'),
    ).toHaveAccessibilityValue({ text: '40 %' });
    await press('tour-speed-4');
    expect(screen.getByLabelText('Speed 4×')).toBeChecked();
    await press('tour-close');
    expect(screen.queryByText(TOUR.name)).toBeNull();
  });

  it('waits for Play when motion is reduced', async () => {
    jest
      .mocked(AccessibilityInfo.isReduceMotionEnabled)
      .mockResolvedValueOnce(true);
    await open();
    act(() => tours.play(TOUR));
    expect(screen.getByLabelText('Play')).toBeOnTheScreen();
  });
});
