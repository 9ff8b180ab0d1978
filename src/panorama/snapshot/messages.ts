/** `credits` is written under the picture. */
export type SnapshotToPage = { type: 'takeSnapshot'; credits: string };

/** A JPEG; null if the page could not make one. */
export type SnapshotFromPage = { type: 'snapshot'; base64: string | null };
