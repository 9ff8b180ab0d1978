import { strFromU8, strToU8 } from 'fflate';
import type { Place } from '../place';
import { seal, unseal, type ChunkFormat } from './envelope';

const FORMAT: ChunkFormat = {
  name: 'names chunk',
  tag: 0x4e,
  version: 1,
  maxContentBytes: 32 * 1024 * 1024,
};

export function encodePlaces(places: Place[]): Uint8Array {
  return seal(FORMAT, strToU8(JSON.stringify(places)));
}

export function decodePlaces(bytes: Uint8Array): Place[] {
  return JSON.parse(strFromU8(unseal(FORMAT, bytes)));
}
