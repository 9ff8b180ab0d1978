import { useEffect } from 'react';
import { usePanoramaHost } from '../../context/PanoramaContext';
import { useSettings } from '../../context/SettingsContext';

/** Keeps the page's grid in step with the setting. */
export function useSkyGrid(): void {
  const { skyGrid } = usePanoramaHost();
  const { gridOn } = useSettings().settings;
  useEffect(() => skyGrid.set(gridOn), [skyGrid, gridOn]);
}
