/** Why a request brought no tile. */
export type TileMiss =
  /** The source has none there, as beyond its borders or its finest zoom. */
  'absent' | 'refused' | 'notAPicture' | 'unreachable';

export type TileAnswer = { base64: string } | { miss: TileMiss };

const MOST_FAILURES_IN_A_ROW = 4;

/** A mistyped address lacks every tile. This many reach past the zooms that a source may skip. */
const MOST_ABSENT_AT_FIRST = 12;

/** Tells a failing source from one with a few bad or missing tiles. */
export class SourceHealth {
  /** Once set, it stays. */
  failure: TileMiss | null = null;
  private failuresInARow = 0;
  private absent = 0;
  private hasPictures = false;

  /** Such as a stored one, which says nothing of the server today. */
  noteEarlierPicture(): void {
    this.hasPictures = true;
  }

  notePicture(): void {
    this.hasPictures = true;
    this.failuresInARow = 0;
  }

  noteMiss(miss: TileMiss): void {
    const isFailing =
      miss === 'absent'
        ? ++this.absent >= MOST_ABSENT_AT_FIRST && !this.hasPictures
        : ++this.failuresInARow >= MOST_FAILURES_IN_A_ROW;
    if (isFailing) {
      this.failure ??= miss;
    }
  }
}
