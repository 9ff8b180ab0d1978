import type { PhotoCopy } from '../lib/photo/lens';
import { readTags } from '../lib/photo/readTags';
import { FileTooLarge, isPhoto, type UserFile } from '../lib/userFile';
import type { Photo } from './photoPlacer';

export type PhotoTrouble =
  'tooLarge' | 'notPicked' | 'notAPhoto' | 'unreadable';

interface OpenerPorts {
  copy(file: UserFile): Promise<PhotoCopy>;
  /** Returns the function that ends its sign of work. */
  started(): () => void;
  opened(photo: Photo): void;
  failed(trouble: PhotoTrouble): void;
}

/** Turns files into photos. Of several under way, the one that came last is opened. */
export class PhotoOpener {
  private latest: UserFile | null = null;

  constructor(private readonly ports: OpenerPorts) {}

  async choose(pick: () => Promise<UserFile | null>): Promise<void> {
    const file = await pick().catch((error: unknown) =>
      this.ports.failed(
        error instanceof FileTooLarge ? 'tooLarge' : 'notPicked',
      ),
    );
    if (file) {
      await this.open(file);
    }
  }

  async open(file: UserFile): Promise<void> {
    this.latest = file;
    const ended = this.ports.started();
    const outcome = await this.read(file).catch(() => 'unreadable' as const);
    await file.release();
    ended();
    if (file !== this.latest) {
      return;
    }
    if (typeof outcome === 'string') {
      this.ports.failed(outcome);
    } else {
      this.ports.opened(outcome);
    }
  }

  private async read(file: UserFile): Promise<Photo | PhotoTrouble> {
    if (!(await isPhoto(file))) {
      return 'notAPhoto';
    }
    const [tags, copy] = await Promise.all([
      readTags(file),
      this.ports.copy(file),
    ]);
    return { ...copy, tags };
  }
}
