import workerSource from 'inline-worker:./main';
import type { FromPage } from '../messages';
import type { ChunkMessage, FromWorker, Jobs, ToWorker } from './protocol';

/** The page's handle on its worker, which holds the terrain and does all marching. */
export class TerrainWorker {
  private readonly worker = new Worker(
    URL.createObjectURL(new Blob([workerSource], { type: 'text/javascript' })),
  );
  private readonly waiting = new Map<number, (result: unknown) => void>();
  private calls = 0;

  constructor(toApp: (message: FromPage) => void) {
    this.worker.onmessage = ({ data }: MessageEvent<FromWorker>) => {
      if (data.type === 'reply') {
        this.waiting.get(data.id)?.(data.result);
        this.waiting.delete(data.id);
      } else {
        toApp(data);
      }
    };
    this.worker.onerror = ({ message }) =>
      toApp({ type: 'failed', failure: 'crashed', detail: message });
  }

  forward(message: ChunkMessage): void {
    this.worker.postMessage(message);
  }

  call<Job extends keyof Jobs>(
    job: Job,
    ...args: Parameters<Jobs[Job]>
  ): ReturnType<Jobs[Job]> {
    const call: ToWorker = { type: 'call', id: ++this.calls, job, args };
    this.worker.postMessage(call);
    return new Promise<unknown>(resolve =>
      this.waiting.set(call.id, resolve),
    ) as ReturnType<Jobs[Job]>;
  }
}
