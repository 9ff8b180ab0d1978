import type { TFunction } from 'i18next';
import { refusalStatus, type FailureReason } from '../../lib/downloads/failure';

type NamedReason = Exclude<FailureReason, `refused:${number}`>;

/** The reason in a few words, and what to do about it. */
export function failureText(
  t: TFunction<'areas'>,
  reason: FailureReason,
): { title: string; hint: string } {
  const status = refusalStatus(reason);
  const key = status === null ? (reason as NamedReason) : 'refused';
  return {
    title: t(`failure.${key}.title`, { status }),
    hint: t(`failure.${key}.hint`),
  };
}
