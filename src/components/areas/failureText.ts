import type { TFunction } from 'i18next';
import { refusalStatus, type FailureReason } from '../../lib/downloads/failure';
import type { Area } from '../../lib/records';
import type { RepositoryProblem } from '../../offline/repository';
import type { StatusLinesProps } from './StatusLines';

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

export function statusText(
  t: TFunction<'areas'>,
  { status, failureReason }: Area,
): StatusLinesProps {
  if (!failureReason) {
    return { title: t(`status.${status}`) };
  }
  const { title, hint } = failureText(t, failureReason);
  return { title, detail: hint, isTrouble: true };
}

export function savedDataText(
  t: TFunction<'areas'>,
  problem: RepositoryProblem,
): StatusLinesProps {
  return {
    title: t(`savedData.${problem}.title`),
    detail: t(`savedData.${problem}.hint`),
    isTrouble: true,
  };
}
