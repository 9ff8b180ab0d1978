import { estimatePosition } from '../../src/device/estimate';

jest.mock('../../src/config', () => ({
  ESTIMATE_URL: 'https://estimate.test/',
  USER_AGENT: 'Test',
}));
jest.mock('../../src/device/locale', () => ({
  deviceTimeZone: () => 'Europe/Zurich',
}));

const ZURICH = { lat: 47.37, lon: 8.55 };
const chiefTown = async (zone: string) =>
  zone === 'Europe/Zurich' ? ZURICH : null;
const service = jest.spyOn(globalThis, 'fetch');
const answer = (body: string, status = 200) =>
  service.mockImplementation(async () => new Response(body, { status }));

beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  service.mockClear();
});

it('sends one empty request and reads its answer', async () => {
  answer(
    '{"location":{"lat":46.9,"lng":7.4},"accuracy":25000,"fallback":"ipf"}',
  );
  expect(await estimatePosition(chiefTown)).toEqual({
    lat: 46.9,
    lon: 7.4,
    source: 'network',
  });
  expect(service.mock.calls).toMatchObject([
    ['https://estimate.test/', { method: 'POST', body: '{}' }],
  ]);
});

it.each([
  ['a refusal', '{"error":{"code":404,"message":"Not found"}}', 404],
  ["a hotel's sign-in page", '<html>Welcome</html>', 200],
  ['an impossible place', '{"location":{"lat":146.9,"lng":7.4}}', 200],
])("uses the time zone's chief town after %s", async (_what, body, status) => {
  answer(body, status);
  expect(await estimatePosition(chiefTown)).toEqual({
    ...ZURICH,
    source: 'timeZone',
  });
});

it('gives up on a service that never answers', async () => {
  service.mockImplementation(
    (_url, request) =>
      new Promise((_resolve, reject) =>
        request?.signal?.addEventListener('abort', reject),
      ),
  );
  const estimate = estimatePosition(chiefTown);
  await jest.advanceTimersByTimeAsync(6000);
  expect(await estimate).toMatchObject({ source: 'timeZone' });
});

it('gives null when the name index fails too', async () => {
  answer('', 500);
  expect(
    await estimatePosition(() => Promise.reject(new Error('No index'))),
  ).toBeNull();
});
