import type { ToPage } from '../panorama/messages';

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
