import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useProvided } from '../hooks/useProvided';
import { DrapedLines } from '../host/drapedLines';
import { usePanoramaHost } from './PanoramaContext';
import { useSettings } from './SettingsContext';

const DrapedLinesContext = createContext<DrapedLines | null>(null);

export function DrapedLinesProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { link } = usePanoramaHost();
  const { trailsOn } = useSettings().settings;
  const [lines] = useState(() => new DrapedLines(link));
  useEffect(() => lines.showTrails(trailsOn), [lines, trailsOn]);
  useEffect(() => lines.connect(), [lines]);
  return <DrapedLinesContext value={lines}>{children}</DrapedLinesContext>;
}

/** Stable, and outside React's rendering. */
export function useDrapedLines(): Pick<DrapedLines, 'set' | 'gradesNear'> {
  return useProvided(DrapedLinesContext, 'DrapedLinesProvider');
}
