/** Stored with the area, so a reason's spelling never changes. */
export type FailureReason =
  | 'noConnection'
  /** Connected, but the answers stall. */
  | 'notAnswering'
  /** Something other than the pack came back, such as a Wi-Fi sign-in page. */
  | 'notAPack'
  /** The host keeps sending bytes that do not match its manifest. */
  | 'damagedOnHost'
  /** A chunk was whole, and has since been lost or changed. */
  | 'damagedOnDevice'
  | 'notOnHost'
  | 'packTooNew'
  | 'storageFull'
  | 'storageFailed'
  /** With the HTTP status. */
  | `refused:${number}`;

export class DownloadFailure extends Error {
  constructor(
    readonly reason: FailureReason,
    /** How long the host asked us to wait. */
    readonly retryAfterMs: number = 0,
  ) {
    super(`Download failed: ${reason}`);
  }
}

/** The HTTP status of a refusal, or null for any other reason. */
export function refusalStatus(reason: FailureReason): number | null {
  const [kind, status] = reason.split(':');
  return kind === 'refused' ? Number(status) : null;
}

export function isConnectionTrouble(reason: FailureReason): boolean {
  return reason === 'noConnection' || reason === 'notAnswering';
}

/** The same request may well succeed in a moment. */
export function isPassing(reason: FailureReason): boolean {
  const status = refusalStatus(reason);
  return status === null
    ? isConnectionTrouble(reason) || reason === 'damagedOnHost'
    : status === 408 || status === 429 || status >= 500;
}

/** What a chunk's request meets when the pack was rebuilt after its manifest was read. */
export function suggestsNewPack(reason: FailureReason): boolean {
  return (
    reason === 'damagedOnHost' ||
    [403, 404, 410, 416].includes(refusalStatus(reason) ?? 0)
  );
}
