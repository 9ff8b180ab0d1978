import { PAGE_RECEIVER, type ToPage } from '../panorama/messages';

/** Never requested: it only gives the page an origin. */
export const PAGE_BASE_URL = 'https://localhost/';

/** Hands messages to the page, in order and with nothing between them. */
export type Deliver = (messages: ToPage[]) => void;

/** One life of the renderer page, as the frame that holds it reports it. */
export interface PageConnection {
  /** Null when the frame goes away. */
  attach(deliver: Deliver | null): void;
  /** JSON text from the page. */
  receive(text: string): void;
  /** The system has ended the page. */
  killed(): void;
}

export interface PanoramaFrameProps {
  /** The same for as long as the frame is mounted. */
  connection: PageConnection;
}

/** What a WebView runs to deliver messages. WebKit warns unless a script ends in a plain value. */
export function scriptFor(messages: ToPage[]): string {
  const calls = messages.map(
    message => `window.${PAGE_RECEIVER}(${JSON.stringify(message)});`,
  );
  return `${calls.join('')}true`;
}
