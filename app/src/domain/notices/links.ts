// An address is ASCII, so Japanese text or punctuation ends it with no space. It may hold a pair of brackets, and it
// never ends in a sentence's punctuation.
const CHARACTER = String.raw`[\w\-.~:/?#@!$&'*+,;=%]`;
const LAST_CHARACTER = String.raw`[\w\-~/#$&+=%]`;
const BRACKETED = String.raw`\(${CHARACTER}*\)|\[${CHARACTER}*\]`;
const WEB_ADDRESS = new RegExp(
  String.raw`(https?://(?=\w)(?:${CHARACTER}|${BRACKETED})*(?:${LAST_CHARACTER}|${BRACKETED}))`,
  "i",
);

interface TextPart {
  text: string;
  /** Given for a link. */
  url?: string;
}

// Android finds no browser for "Https://".
const withLowerCaseScheme = (address: string) => address.replace(/^\w+/, (scheme) => scheme.toLowerCase());

/** Cuts text into plain stretches and http or https links. */
export function splitAtLinks(text: string): TextPart[] {
  // `split` puts what the pattern captured at the odd places.
  return text
    .split(WEB_ADDRESS)
    .map((part, index) => (index % 2 === 1 ? { text: part, url: withLowerCaseScheme(part) } : { text: part }));
}

/** Each address once, in the text's order. */
export function linksIn(text: string): string[] {
  return [...new Set(splitAtLinks(text).flatMap(({ url }) => url ?? []))];
}
