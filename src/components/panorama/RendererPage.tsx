import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PanoramaFrame } from '../../device/panoramaFrame';
import { useWatched } from '../../hooks/useWatched';
import type { PageLink } from '../../host/pageLink';
import { skies } from '../../styles/tokens';

interface RendererPageProps {
  link: PageLink;
}

/** Lies behind the navigator: a WebView inside a screen can crash Android's transitions. */
export function RendererPage({ link }: RendererPageProps): ReactElement {
  const state = useWatched(link.state);
  return (
    <View aria-hidden style={styles.backdrop}>
      {state.kind === 'mounted' && (
        <PanoramaFrame key={state.life} connection={state.connection} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    backgroundColor: skies.day.high,
  },
});
