import {
  useLayoutEffect,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import page from '../generated/panoramaPage.json';
import { PAGE_RECEIVER, type ToPage } from '../panorama/messages';
import type { PanoramaFrameProps } from './panoramaFrameApi';

type PageWindow = Window &
  Record<typeof PAGE_RECEIVER, (message: ToPage) => void>;

export function PanoramaFrame({
  connection,
}: PanoramaFrameProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);

  useLayoutEffect(() => {
    const pageWindow = frame.current?.contentWindow as PageWindow;
    const onMessage = ({ source, data }: MessageEvent<string>): void => {
      if (source === pageWindow) {
        connection.receive(data);
      }
    };
    window.addEventListener('message', onMessage);
    // The page gets copies, as it does on a phone.
    connection.attach(messages =>
      structuredClone(messages).forEach(message =>
        pageWindow[PAGE_RECEIVER](message),
      ),
    );
    return () => {
      window.removeEventListener('message', onMessage);
      connection.attach(null);
    };
  }, [connection]);

  return (
    <iframe
      ref={frame}
      srcDoc={page.html}
      tabIndex={-1}
      aria-hidden
      style={FILL}
    />
  );
}

const FILL: CSSProperties = {
  width: '100%',
  height: '100%',
  border: 0,
  pointerEvents: 'none',
};
