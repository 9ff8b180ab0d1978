import { Component } from 'react';
import type { WebViewProps } from 'react-native-webview';
import type { FromPage, ToPage } from '../../src/panorama/messages';

/** Every WebView mounted so far, oldest first. */
export const webViews: WebView[] = [];

/** Runs injected scripts as a page would, and records what they hand to it. */
export class WebView extends Component<WebViewProps> {
  mounted = true;
  private received: ToPage[] = [];
  private pingsOwed = 0;

  override componentDidMount() {
    webViews.push(this);
  }

  override componentWillUnmount() {
    this.mounted = false;
  }

  injectJavaScript(script: string) {
    const receive = (message: ToPage) =>
      message.type === 'ping' ? this.pingsOwed++ : this.received.push(message);
    // eslint-disable-next-line no-new-func
    const result = new Function('window', 'script', 'return eval(script)')(
      { receive },
      script,
    );
    expect(result).toBe(true);
  }

  say(message: FromPage) {
    this.props.onMessage!({
      nativeEvent: { data: JSON.stringify(message) },
    } as never);
  }

  /** Answers the pings that have come so far, as a page does that has caught up. */
  catchUp() {
    const owed = this.pingsOwed;
    this.pingsOwed = 0;
    Array.from({ length: owed }, () => this.say({ type: 'pong' }));
  }

  start() {
    this.say({ type: 'ready' });
    this.catchUp();
  }

  /** The messages since the last call, pings aside. */
  take() {
    return this.received.splice(0);
  }

  override render() {
    return null;
  }
}

export const page = () => webViews[webViews.length - 1];
