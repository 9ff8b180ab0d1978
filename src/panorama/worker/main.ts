import { Landscape } from '../../lib/terrain/landscape';
import { TrailStore } from '../../lib/trails/trailStore';
import { ChunkInbox } from './chunkInbox';
import { jobsOn } from './jobs';
import type { FromWorker, ToWorker } from './protocol';

/** The buffers in a result, which are handed over rather than copied. */
function buffersIn(value: unknown): ArrayBuffer[] {
  if (ArrayBuffer.isView(value)) {
    return [value.buffer as ArrayBuffer];
  }
  const { words, bytes, strokes, uploads } = Object(value);
  return [words, bytes, strokes, ...(uploads ?? [])]
    .filter(Boolean)
    .flatMap(buffersIn);
}

function post(message: FromWorker): void {
  const transfer = message.type === 'reply' ? buffersIn(message.result) : [];
  self.postMessage(message, { transfer });
}

const inbox = new ChunkInbox(post);
const landscape = new Landscape(inbox);
const trails = new TrailStore(landscape);
const jobs = jobsOn(landscape, trails);

async function handle(message: ToWorker): Promise<void> {
  switch (message.type) {
    case 'catalogue':
      trails.setCatalogue(message.catalogue);
      return landscape.setCatalogue(message.catalogue);
    case 'chunk':
      return inbox.accept(message.key, message.base64, message.last);
    case 'chunkUnreadable':
      return inbox.close(message.key, null);
    case 'call': {
      const job = jobs[message.job] as (...args: unknown[]) => Promise<unknown>;
      post({
        type: 'reply',
        id: message.id,
        result: await job(...message.args),
      });
    }
  }
}

self.onmessage = ({ data }: MessageEvent<ToWorker>) =>
  handle(data).catch((error: Error) =>
    post({ type: 'failed', failure: 'crashed', detail: String(error.stack) }),
  );
