import type { PhotoPose } from '../../lib/photo/pose';

export type PhotoToPage =
  /** One slice of a JPEG, in order. After the last, it replaces the photo before. */
  | { type: 'photoSlice'; base64: string; last: boolean }
  /** Null takes the photo away. */
  | { type: 'photoPose'; pose: PhotoPose | null };

export type PhotoFromPage = { type: 'photoUnreadable' };
