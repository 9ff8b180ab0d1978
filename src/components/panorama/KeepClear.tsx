import {
  createContext,
  useContext,
  useEffect,
  useRef,
  type ComponentRef,
  type ReactElement,
} from 'react';
import { View, type ViewProps } from 'react-native';
import type { ControlRegistry } from './controlRegistry';

export const KeepClearContext = createContext<ControlRegistry | null>(null);

/** A View that the 3D view's labels stay out of. On other screens it is a plain View. */
export function KeepClear({ onLayout, ...viewProps }: ViewProps): ReactElement {
  const registry = useContext(KeepClearContext);
  const view = useRef<ComponentRef<typeof View>>(null);
  useEffect(
    () => (view.current ? registry?.add(view.current) : undefined),
    [registry],
  );
  return (
    <View
      {...viewProps}
      ref={view}
      collapsable={false}
      onLayout={event => {
        registry?.measureSoon();
        onLayout?.(event);
      }}
    />
  );
}
