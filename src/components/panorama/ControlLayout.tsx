import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { space } from '../../styles/tokens';
import type { BarAction } from './barActions';
import { CardStack } from './CardStack';
import { IconBar } from './IconBar';

interface ControlLayoutProps {
  /** Top right. */
  status: ReactNode;
  /** Cards in the sky. */
  notices: ReactNode;
  /** Bottom left. */
  corner: ReactNode;
  /** Bottom right. */
  buttons: ReactNode;
  barActions: BarAction[];
}

/** With less height than this, notices need the room beside the buttons too. */
const ROOMY_HEIGHT_PT = 700;
const WIDEST_NOTICE_PT = 400;

export function useLandscape(): boolean {
  const { width, height } = useSafeAreaFrame();
  return width > height;
}

/** Every control has a box of its own in one flex layout, so that none can cover another. */
export function ControlLayout({
  status,
  notices,
  corner,
  buttons,
  barActions,
}: ControlLayoutProps): ReactElement {
  const { width, height } = useSafeAreaFrame();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const landscape = useLandscape();
  const safeHeight = height - top - bottom;
  const roomy = !landscape && safeHeight / fontScale >= ROOMY_HEIGHT_PT;

  const noticeStack = <CardStack style={styles.notices}>{notices}</CardStack>;
  const statusStack = (
    <View style={[styles.through, styles.status]}>{status}</View>
  );
  const bar = (
    <IconBar
      actions={barActions}
      rail={landscape}
      roomPt={landscape ? safeHeight : width - left - right}
    />
  );

  return (
    <View
      style={[
        styles.through,
        styles.safeArea,
        { top, right, bottom, left },
        landscape && styles.row,
      ]}
    >
      {landscape ? bar : statusStack}
      <View style={[styles.through, styles.fill]}>
        {roomy && noticeStack}
        <View
          style={[
            styles.through,
            styles.row,
            roomy ? styles.lower : styles.fill,
          ]}
        >
          <View style={[styles.through, styles.fill]}>
            {!roomy && noticeStack}
            <View style={[styles.through, styles.spring]} />
            {corner}
          </View>
          <View style={[styles.through, styles.side]}>
            {landscape && statusStack}
            <View style={[styles.through, styles.spring]} />
            {buttons}
          </View>
        </View>
      </View>
      {!landscape && bar}
    </View>
  );
}

const styles = StyleSheet.create({
  through: { pointerEvents: 'box-none' },
  safeArea: { position: 'absolute', padding: space.gutter, gap: space.gutter },
  row: { flexDirection: 'row', gap: space.gutter },
  fill: { flex: 1 },
  lower: { flexGrow: 1 },
  spring: { flexGrow: 1 },
  side: { maxWidth: '45%', alignItems: 'flex-end' },
  status: { maxWidth: '100%', alignItems: 'flex-end', gap: space.s },
  notices: { maxWidth: WIDEST_NOTICE_PT + 2 * space.gutter },
});
