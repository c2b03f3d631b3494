export interface TextPart {
  text: string;
  isLink: boolean;
}

/** It ends before closing punctuation, and keeps a bracket only as one of a pair. */
const LINK =
  /(https?:\/\/(?:[^\s<>"()\u202a-\u202e\u2066-\u2069\u3001\u3002\uff0c]|\([^\s<>"()]{0,200}\))+)/i;
const CLOSING_PUNCTUATION = new Set(".,;:!?'’”]}");

/** Cuts text at its http(s) addresses. No other scheme ever becomes a link. */
export function splitLinks(value: string): TextPart[] {
  return value
    .split(LINK)
    .flatMap((text, index) => {
      if (index % 2 === 0) return { text, isLink: false };
      let end = text.length;
      while (CLOSING_PUNCTUATION.has(text.charAt(end - 1))) end -= 1;
      return [
        { text: text.slice(0, end), isLink: true },
        { text: text.slice(end), isLink: false },
      ];
    })
    .filter(({ text }) => text !== '');
}
