import { createHash } from 'node:crypto';
import { excerpt } from '@support/domain';
import { pace } from './pace';
import { isQuestion, LIST_MARK, sentencesOf } from './sentences';

export interface SplitPassage {
  /** Made from the heading and the place under it, so it outlasts an edit of the text. */
  key: string;
  heading: string | null;
  text: string;
}

/** `level` is as in Markdown. */
type Piece = { heading: string; level: number } | { text: string };

const MAX_PASSAGE_LENGTH = 1200;
const MAX_HEADING_LENGTH = 200;
const MAX_PLAIN_HEADING_WORDS = 6;
const PLAIN_LEVEL = 7;
const QUESTION_LEVEL = 8;

const MARKED_HEADING = /^(#{1,6}) +(.+)/;
const RULE = /^[-=_*]{3,}$/;
const QUESTION_LABEL = /^(?:Q|Question) ?\d{0,3} ?[:.)] */i;
const ANSWER_LABEL = /^(?:A|Answer) ?\d{0,3} ?: */i;

const asks = (line: string) =>
  line.length <= MAX_HEADING_LENGTH && (isQuestion(line) || QUESTION_LABEL.test(line));

const asQuestion = (line: string): Piece => ({
  heading: line.replace(LIST_MARK, '').replace(QUESTION_LABEL, ''),
  level: QUESTION_LEVEL,
});

function looksLikeHeading(line: string): boolean {
  const isShort = line.length <= 60 && line.split(' ').length <= MAX_PLAIN_HEADING_WORDS;
  return isShort && !LIST_MARK.test(line) && !/[.!?,;。！？]$|: .|\d/.test(line);
}

/** "Do you ship abroad? Yes." becomes two lines. */
function unfold(line: string): string[] {
  const [, question, answer] =
    /^([^.!?？]{1,200}[?？]) *([^?？ ][^?？]*)$/.exec(
      line.replace(LIST_MARK, '').replace(QUESTION_LABEL, ''),
    ) ?? [];
  return question && answer ? [question, answer] : [line];
}

/** It starts with a question, and every question has an answer. */
const isQuestionList = (lines: string[]) =>
  asks(lines[0] ?? '') && lines.every((line, at) => !asks(line) || !asks(lines[at + 1] ?? '?'));

/** The headings and text of one block: the lines between two blank ones. `after` starts the next block. */
function piecesOf(lines: string[], after: string | undefined): Piece[] {
  const [first = '', ...rest] = lines;
  const marked = MARKED_HEADING.exec(first);
  if (marked) return [{ heading: marked[2] ?? '', level: marked[1]?.length ?? 1 }];

  const body = rest.flatMap(unfold);
  const second = rest[0] ?? after;
  // Quoted without its "We cannot take back:", a list would say the opposite.
  const introducesList = first.endsWith(':') && LIST_MARK.test(second ?? '');
  const isHeaded =
    looksLikeHeading(first) &&
    !introducesList &&
    second !== undefined &&
    !(rest[0] && looksLikeHeading(second));
  const head: Piece[] = isHeaded ? [{ heading: first.replace(/:$/, ''), level: PLAIN_LEVEL }] : [];
  const unfolded = isHeaded ? body : [...unfold(first), ...body];

  if (rest.length === 0 && asks(first) && !asks(after ?? '?')) return [asQuestion(first)];
  if (isQuestionList(unfolded)) {
    const pieces = unfolded.map((line) =>
      asks(line) ? asQuestion(line) : { text: line.replace(ANSWER_LABEL, '') },
    );
    return [...head, ...pieces];
  }
  const text = (isHeaded ? rest : lines).join('\n').replace(ANSWER_LABEL, '');
  return text ? [...head, { text }] : head;
}

function blocksOf(text: string): string[][] {
  const blocks: string[][] = [[]];
  for (const raw of text.split(/\r\n?|\n/)) {
    const line = raw.replace(/\s+/g, ' ').replaceAll('**', '').trim();
    if (MARKED_HEADING.test(line)) blocks.push([line], []);
    else if (line && !RULE.test(line)) blocks.at(-1)?.push(line);
    else blocks.push([]);
  }
  return blocks.filter((block) => block.length > 0);
}

/** Packs sentences into as few parts as fit. */
function partsOf(text: string): string[] {
  if (text.length <= MAX_PASSAGE_LENGTH) return [text];
  const parts: string[] = [];
  for (const sentence of sentencesOf(text)) {
    const hasRoom = (parts.at(-1)?.length ?? Infinity) + sentence.length <= MAX_PASSAGE_LENGTH;
    parts.push(hasRoom ? parts.pop() + sentence : sentence);
  }
  return parts.map((part) => part.trim());
}

/** One passage a paragraph, under its heading. A list stays with its introduction, and an answer with its question. */
export async function splitIntoPassages(source: string): Promise<SplitPassage[]> {
  const breathe = pace();
  const blocks = blocksOf(source);
  const sections: { heading: string | null; text: string }[] = [];
  let headings: { heading: string; level: number }[] = [];
  let open: (typeof sections)[number] | undefined;

  for (const [at, block] of blocks.entries()) {
    for (const piece of piecesOf(block, blocks[at + 1]?.[0])) {
      if ('heading' in piece) {
        headings = [...headings.filter(({ level }) => level < piece.level), piece];
        open = undefined;
      } else if (
        open &&
        (asks(headings.at(-1)?.heading ?? '') || open.text.endsWith(':') || LIST_MARK.test(piece.text))
      ) {
        open.text += `\n${piece.text}`;
      } else {
        const path = headings.slice(-2).map(({ heading }) => excerpt(heading, MAX_HEADING_LENGTH));
        open = { heading: path.join(' › ') || null, text: piece.text };
        sections.push(open);
      }
      await breathe();
    }
  }

  const passages: SplitPassage[] = [];
  const counts = new Map<string | null, number>();
  for (const { heading, text: whole } of sections) {
    for (const text of partsOf(whole)) {
      const place = counts.get(heading) ?? 0;
      counts.set(heading, place + 1);
      passages.push({
        key: createHash('sha256').update(`${place} ${heading}`).digest('hex').slice(0, 12),
        heading,
        text,
      });
    }
    await breathe();
  }
  return passages;
}
