import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { floatingSurface, themed } from '../../styles/theme';
import { space } from '../../styles/tokens';
import { KeepClear } from '../panorama/KeepClear';

/** A padded card over the 3D view. Labels stay out of it. */
export function FloatingCard({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <KeepClear {...viewProps} style={[styles.card, style]} />;
}

const useStyles = themed(palette => ({
  card: { ...floatingSurface(palette), padding: space.gutter, gap: space.s },
}));
