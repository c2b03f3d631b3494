/** `Intl.Segmenter` slows down with the square of its input's length, so it never gets more than this. */
const MAX_RUN = /[^]{1,2000}(?:\s|$)|[^]{1,2000}/gu;
const segmenter = new Intl.Segmenter('en', { granularity: 'sentence' });

/** A list's number, an initial or a title, after which Unicode's rules see the end of a sentence. */
const FALSE_END = /(?:^\s*\d{1,3}|(?:^|[\s.(])(?:\p{L}|Mrs?|Ms|Dr|St|No|Nr|approx|incl|ca))\. ?$/u;

/** Each keeps the spaces and line breaks after it, so that joined they give the text again. */
export function sentencesOf(text: string): string[] {
  const sentences: string[] = [];
  for (const [run] of text.matchAll(MAX_RUN)) {
    let isOpen = false;
    for (const { segment } of segmenter.segment(run)) {
      sentences.push(isOpen || !segment.trim() ? (sentences.pop() ?? '') + segment : segment);
      isOpen = FALSE_END.test(segment);
    }
  }
  return sentences;
}

export const isQuestion = (text: string): boolean => /[?？؟]$/.test(text.trimEnd());

export const LIST_MARK = /^\s*(?:[-*•–]|\d{1,3}[.)])\s+/;
