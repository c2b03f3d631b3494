import type { HtmlToTextOptions } from 'html-to-text';

/** Far above any mail that a person writes. Parsing deeply nested tags takes quadratic time. */
const MAX_TAGS = 30_000;

const OPTIONS: HtmlToTextOptions = {
  wordwrap: false,
  limits: { maxDepth: 200, ellipsis: '…' },
  selectors: [
    { selector: 'img', format: 'skip' },
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
    { selector: 'tr', format: 'block', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
    ...['td', 'th'].map((selector) => ({ selector, format: 'inlineSurround', options: { suffix: ' ' } })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, options: { uppercase: false } })),
  ],
};

export async function textOfHtml(html: string): Promise<string> {
  const { convert } = await import('html-to-text');
  const pieces = html.split('<', MAX_TAGS);
  const text = convert(pieces.join('<'), OPTIONS);
  return pieces.length < MAX_TAGS ? text : `${text}\n\n[The rest of this mail is only in the mailbox.]`;
}
