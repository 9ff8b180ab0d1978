import { DOMParser, Node, ParseError, type Element } from '@xmldom/xmldom';
import { GpxRefusal } from './refusal';
import type { Slice } from './slicer';

/** Hears a document in order. An element that spans slices opens and closes once. */
export interface XmlListener {
  open(element: Element): void;
  text(text: string): void;
  close(): void;
}

/** Of tags and attributes, each with the character before it and its colon. */
const PREFIXES = /(?:<|\s(?=[^\s<>=]+\s*=))(?!xml(?:ns)?:)[^\s<>:="'/]+:/g;

/** Names are read without their namespace, so any prefix passes, declared or not. */
function anyPrefixes(xml: string): Record<string, string> {
  const found = new Set(xml.match(PREFIXES));
  return Object.fromEntries(
    Array.from(found, text => [text.slice(1, -1), `urn:${text.slice(1, -1)}`]),
  );
}

/** A bare ampersand or an unknown entity stays as it was typed. */
function stopOnError(level: string, message: string): void {
  if (level !== 'warning' && !/^entity/i.test(message)) {
    throw new Error(message);
  }
}

function parse(xml: string, locator: boolean): Element {
  return new DOMParser({
    locator,
    xmlns: anyPrefixes(xml),
    onError: stopOnError,
    // The default turns U+2028 and the like in names into line feeds.
    normalizeLineEndings: text => text,
  }).parseFromString(xml, 'text/xml').documentElement!;
}

/** Counting lines is slow, so a slice is parsed with that only once it has failed. */
function rootOf(slice: Slice, locator: boolean = false): Element {
  try {
    return parse(slice.xml, locator);
  } catch (error) {
    if (!locator) {
      return rootOf(slice, true);
    }
    const line = error instanceof ParseError && error.locator?.lineNumber;
    throw new GpxRefusal({
      kind: 'malformed',
      line: slice.firstLine + (line || 1) - 1,
    });
  }
}

function walk(
  element: Element,
  reopened: number,
  unfinished: number,
  listener: XmlListener,
): void {
  if (reopened <= 0) {
    listener.open(element);
  }
  for (let node = element.firstChild; node; node = node.nextSibling) {
    if (node.nodeType === Node.ELEMENT_NODE) {
      walk(
        node as Element,
        node.previousSibling ? 0 : reopened - 1,
        node.nextSibling ? 0 : unfinished - 1,
        listener,
      );
    } else if (
      node.nodeType === Node.TEXT_NODE ||
      node.nodeType === Node.CDATA_SECTION_NODE
    ) {
      listener.text(node.nodeValue ?? '');
    }
  }
  if (unfinished <= 0) {
    listener.close();
  }
}

export function walkSlice(slice: Slice, listener: XmlListener): void {
  walk(rootOf(slice), slice.reopened, slice.unfinished, listener);
}
