const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const RIGHT_TO_LEFT_MARK = '\u200f';

/** Keeps a price, name or address in its own order inside right-to-left text. */
export function isolateText(text, direction) {
  return direction === 'rtl' ? `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}` : text;
}

/** Android takes a line's direction from its first strong character, which an isolate lacks. */
export function markDirection(text, direction) {
  return direction === 'rtl' ? `${RIGHT_TO_LEFT_MARK}${text}` : text;
}
