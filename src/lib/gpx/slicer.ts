import { GpxRefusal, keepWithin } from './refusal';

/** A stretch of a file, made into a document by repeating the elements round it. */
export interface Slice {
  xml: string;
  firstLine: number;
  /** How many elements at its start were opened in an earlier slice, */
  reopened: number;
  /** and how many at its end go on in a later one. */
  unfinished: number;
}

const TAG =
  /<(\/?)([^\s<>/!?"']+)(?=[\s/>])[^<>"']*(?:(?:"[^<"]*"|'[^<']*')[^<>"']*)*>/y;
const NOT_A_TAG =
  /<!--[^]*?-->|<!\[CDATA\[[^]*?]]>|<\?[^]*?\?>|<!DOCTYPE[^[>]*(?:\[[^]*?]\s*)?>/y;
/** Some devices pad their files. */
// eslint-disable-next-line no-control-regex
const CONTENT = /[^\s\0\x1a]/;

/**
 * Cuts a file's text between tags as it arrives, since xmldom reads only whole
 * documents and a long track's tree would not fit in a phone's memory.
 */
export class Slicer {
  private text = '';
  private line = 1;
  private readonly open: string[] = [];
  private rootSeen = false;

  /** Null while the text holds no further piece of the root element. */
  cut(more: string): Slice | null {
    const { open } = this;
    const text = (this.text += more);
    const reopened = [...open];
    let from = 0;
    let to = 0;
    let scanned = 0;
    for (let at; (at = text.indexOf('<', scanned)) >= 0;) {
      const outside = open.length === 0;
      if (outside) {
        this.expectBlank(scanned, at);
      }
      const end = this.pass(at);
      if (end === null) {
        break;
      }
      scanned = end;
      if (!outside) {
        to = end;
      } else if (open.length > 0) {
        [from, to] = [at, end];
      }
    }
    const slice = to > from ? this.slice(from, to, reopened) : null;
    this.line = this.lineAt(scanned);
    this.text = text.slice(scanned);
    if (open.length === 0) {
      this.expectBlank(0, `${this.text}<`.indexOf('<'));
    }
    keepWithin('textCharacters', this.text.length);
    return slice;
  }

  finish(): void {
    if (this.open.length > 0 || this.text.includes('<')) {
      throw new GpxRefusal({ kind: 'cutOff' });
    }
  }

  private slice(from: number, to: number, reopened: string[]): Slice {
    const starts = reopened.map(name => `<${name}>`);
    const ends = this.open.map(name => `</${name}>`).reverse();
    return {
      xml: starts.join('') + this.text.slice(from, to) + ends.join(''),
      firstLine: this.lineAt(from),
      reopened: starts.length,
      unfinished: ends.length,
    };
  }

  /** Where the markup that starts here ends; null if the rest of it is still to come. */
  private pass(at: number): number | null {
    const { text, open } = this;
    TAG.lastIndex = at;
    const tag = TAG.exec(text);
    if (!tag) {
      return this.passOther(at);
    }
    keepWithin('tagCharacters', tag[0].length);
    const name = tag[2];
    if (tag[1]) {
      if (open.pop() !== name) {
        this.refuse(at);
      }
    } else {
      if (open.length === 0) {
        if (this.rootSeen || !/(^|:)gpx$/i.test(name)) {
          this.refuse(at);
        }
        this.rootSeen = true;
      }
      if (text[TAG.lastIndex - 2] !== '/') {
        keepWithin('depth', open.push(name));
      }
    }
    return TAG.lastIndex;
  }

  private passOther(at: number): number | null {
    const { text } = this;
    if (!'!?'.includes(text.charAt(at + 1))) {
      return text.includes('<', at + 1) ? this.refuse(at) : null;
    }
    NOT_A_TAG.lastIndex = at;
    const found = NOT_A_TAG.exec(text)?.[0];
    const markup = found ?? text.slice(at);
    if (markup.startsWith('<!DOCTYPE') && markup.includes('<!ENTITY')) {
      throw new GpxRefusal({ kind: 'entities' });
    }
    if (
      !found &&
      markup.length > 9 &&
      !/^<(\?|!--|!\[CDATA\[|!DOCTYPE)/.test(markup)
    ) {
      this.refuse(at);
    }
    return found ? at + found.length : null;
  }

  private expectBlank(from: number, to: number): void {
    const content = this.text.slice(from, to).search(CONTENT);
    if (content >= 0) {
      this.refuse(from + content);
    }
  }

  private refuse(at: number): never {
    const isGpx = this.rootSeen || /^<(\w+:)?gpx\s/i.test(this.text.slice(at));
    throw new GpxRefusal(
      isGpx ? { kind: 'malformed', line: this.lineAt(at) } : { kind: 'notGpx' },
    );
  }

  private lineAt(at: number): number {
    return this.line + this.text.slice(0, at).split('\n').length - 1;
  }
}
