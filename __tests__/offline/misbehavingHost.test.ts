import fc from 'fast-check';
import { manifestPath } from '../../src/lib/pack/manifest';
import { downloadBench } from './standIns/downloadBench';
import { EAST, WEST, makePack, type Exchange } from './standIns/packServer';

const bench = downloadBench();

const PORTAL = '<html><body>Welcome! Please sign in.</body></html>';

function cutAt({ response, status, body }: Exchange, byte: number) {
  response.writeHead(status, { 'Content-Length': body.length });
  response.write(body.subarray(0, byte % body.length), () =>
    response.destroy(),
  );
}

function flipAt({ send, status, body }: Exchange, byte: number) {
  const changed = Buffer.from(body);
  changed[byte % body.length] += 1;
  send(status, changed);
}

async function expectResumable() {
  expect(bench.app.area(WEST).bytesDone).toBe(bench.device.bytesOnDisk());
  bench.host.behave();
  await bench.withoutRefetching(() => bench.app.download(WEST));
  await bench.expectOnly(WEST);
}

const MISBEHAVIOURS: [string, string, (exchange: Exchange) => unknown][] = [
  ['cuts the connection', 'noConnection', e => cutAt(e, 2000)],
  ['answers 404', 'refused:404', e => e.send(404, 'Not found')],
  [
    'answers 429',
    'refused:429',
    e => e.send(429, '', { 'Retry-After': '3600' }),
  ],
  ['answers 503', 'refused:503', e => e.send(503, PORTAL)],
  [
    'is a sign-in page',
    'notAPack',
    e => e.send(200, PORTAL, { 'Content-Type': 'text/html' }),
  ],
  ['is a sign-in page with 511', 'notAPack', e => e.send(511, PORTAL)],
  ['sends a page with no type', 'damagedOnHost', e => e.send(200, PORTAL)],
  ['flips a byte', 'damagedOnHost', e => flipAt(e, 10)],
  [
    'sends too little',
    'damagedOnHost',
    e => e.send(206, e.body.subarray(0, -1)),
  ],
];

test.each(MISBEHAVIOURS)(
  'a host that %s part-way ends in %s',
  async (_, reason, misbehave) => {
    bench.host.after(3, misbehave);
    expect(await bench.app.download(WEST)).toMatchObject({
      status: 'failed',
      failureReason: reason,
    });
    await expectResumable();
  },
);

test.each([
  ['before its headers', () => {}],
  ['in the body', (e: Exchange) => e.response.writeHead(206).write('a')],
])('a host that stalls %s is given up on', async (_, stall) => {
  await bench.restart({ answerMs: 100 });
  bench.host.after(3, stall);
  expect((await bench.app.download(WEST)).failureReason).toBe('notAnswering');
  await bench.restart();
  await expectResumable();
});

test('a short wait that the host asks for is kept', async () => {
  const times: number[] = [];
  bench.host.answer = exchange => {
    if (exchange.isManifest && times.push(Date.now()) === 1) {
      return exchange.send(429, '', { 'Retry-After': '1' });
    }
    exchange.send();
  };
  await bench.app.download(WEST);
  expect(times[1] - times[0]).toBeGreaterThan(900);
  await bench.expectOnly(WEST);
});

test('only the damaged chunk of an answer is asked for again', async () => {
  bench.host.after(7, e => (e.number === 8 ? flipAt(e, 2000) : e.send()));
  await bench.app.download(WEST);
  await bench.expectOnly(WEST);
  expect(bench.host.log.flatMap(e => e.asked)).toHaveLength(24 + 1);
});

test('a host that ignores Range still gives a whole area', async () => {
  // The first try leaves each file partly stored, so the second asks for inner ranges.
  bench.host.after(0, e => flipAt(e, e.body.length - 1));
  await bench.app.download(WEST);
  bench.host.answer = e => e.send(200, bench.host.pack.files.get(e.path));
  await bench.app.download(WEST);
  await bench.expectOnly(WEST);
});

test('with cuts and flips at random bytes, resuming gets there and stores nothing wrong', async () => {
  const fault = fc.tuple(fc.constantFrom(cutAt, flipAt, null), fc.nat(5000));
  await fc.assert(
    fc.asyncProperty(
      fc.array(fault, { minLength: 10, maxLength: 40 }),
      async faults => {
        await bench.newDevice();
        const left = [...faults];
        bench.host.answer = exchange => {
          const [spoil, byte] = left.pop() ?? [null, 0];
          return spoil && !(exchange.isManifest && spoil === flipAt)
            ? spoil(exchange, byte)
            : exchange.send();
        };
        while ((await bench.app.download(WEST)).status === 'failed') {
          const { failureReason, bytesDone } = bench.app.area(WEST);
          expect(['noConnection', 'damagedOnHost']).toContain(failureReason);
          expect(bytesDone).toBe(bench.device.bytesOnDisk());
        }
        await bench.expectOnly(WEST);
      },
    ),
    { numRuns: 12 },
  );
});

describe('a pack that is replaced', () => {
  test.each([
    ['under the same file names', false],
    ['under new file names', true],
  ])('mid-download %s ends as the new one, whole', async (_, hashedNames) => {
    bench.host.after(5, exchange => {
      bench.host.pack = makePack({ edition: 2, hashedNames });
      bench.host.behave();
      exchange.send();
    });
    await bench.app.download(WEST);
    await bench.expectOnly(WEST);
  });

  test('keeps its old terrain in view until the new has arrived', async () => {
    await bench.app.download(WEST);
    bench.app.chunkSource.reportDamaged(bench.host.pack.chunks[WEST][0].key);
    await bench.app.idle();
    const before = bench.app.chunkSource.catalogue();
    bench.host.pack = makePack({ edition: 2 });
    bench.host.after(0, e => e.send(503));
    await bench.app.download(WEST);
    expect(bench.app.chunkSource.catalogue()).toEqual(before);
    bench.host.behave();
    await bench.app.download(WEST);
    await bench.expectOnly(WEST);
  });

  test('leaves an older neighbour whole', async () => {
    await bench.app.download(WEST);
    bench.host.pack = makePack({ edition: 2 });
    await bench.app.download(EAST);
    await bench.app.downloads.remove(EAST);
    bench.host.pack = makePack();
    await bench.expectOnly(WEST);
  });
});

describe('the manifest', () => {
  const edited = change => () =>
    JSON.stringify({
      ...JSON.parse(String(bench.host.pack.files.get(manifestPath(WEST)))),
      ...change,
    });
  const withFile = file => () =>
    edited({ chunks: [{ ...bench.host.pack.chunks[WEST][0], file }] })();

  test.each([
    ['of a later version', 'packTooNew', edited({ version: 2, chunks: 'new' })],
    ['of another area', 'damagedOnHost', edited({ areaId: EAST })],
    ['that points outside the pack', 'damagedOnHost', withFile('../other.bin')],
    ['that is a sign-in page', 'notAPack', () => PORTAL],
    ['that is other JSON', 'notAPack', () => '{"captive":true}'],
  ])('%s ends in %s', async (_, reason, text) => {
    bench.host.answer = exchange => exchange.send(200, text());
    expect((await bench.app.download(WEST)).failureReason).toBe(reason);
    expect(bench.host.chunkRequests()).toEqual([]);
  });

  test('of an area that the host lacks is asked for once', async () => {
    expect(await bench.app.offers.offer('8-1-1')).toEqual({
      kind: 'notOnHost',
    });
    await bench.app.offers.offer('8-1-1');
    expect(bench.host.log).toHaveLength(1);
    expect((await bench.app.download('8-1-1')).failureReason).toBe('notOnHost');
  });
});
