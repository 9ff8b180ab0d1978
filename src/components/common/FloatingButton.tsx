import type { ReactElement } from 'react';
import { floatingSurface, themed, useTheme } from '../../styles/theme';
import { KeepClear } from '../panorama/KeepClear';
import { IconButton, type IconButtonProps } from './IconButton';

interface FloatingButtonProps extends IconButtonProps {
  /** Turquoise and larger: the location button alone. */
  primary?: boolean;
  /** A mode that is switched on. */
  active?: boolean;
}

export const PRIMARY_BUTTON_PT = 52;

/** A square icon button over the 3D view. Labels stay out of it. */
export function FloatingButton({
  primary = false,
  active = false,
  style,
  ...buttonProps
}: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  const { palette } = useTheme();
  const plainInk = active ? palette.background : palette.text;
  return (
    <KeepClear>
      <IconButton
        iconColor={primary ? palette.onPrimary : plainInk}
        iconSize={primary ? 26 : 22}
        {...buttonProps}
        style={[
          styles.square,
          active && styles.active,
          primary && styles.primary,
          style,
        ]}
      />
    </KeepClear>
  );
}

const useStyles = themed(palette => ({
  square: floatingSurface(palette),
  active: { backgroundColor: palette.text },
  primary: {
    width: PRIMARY_BUTTON_PT,
    height: PRIMARY_BUTTON_PT,
    backgroundColor: palette.primary,
  },
}));
