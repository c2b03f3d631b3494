/**
 * Finds the part of a mail that its sender wrote now. Only quoted mail is ever hidden, never a signature,
 * which may have a P.S. under it. Each pattern sees one short line, so the time is linear.
 */

export interface MailContext {
  subject: string | null;
  /** It names an earlier mail in its headers. */
  isReply: boolean;
  /** What was said before in its conversation, if it has one. */
  earlier: string[];
}

const MAX_MARKER_LENGTH = 300;

const FORWARD_SUBJECT = /^(fwd?|wg|tr|rv|enc|doorst|vb|vl|i|pd|転送|转发)\s*[:：]/i;
const REPLY_SUBJECT = /^(re|aw|sv|vs|antw|odp|res?|r|rif|回复|答复)\s*[:：]/i;
const FORWARD_MARK = /forwarded message|weitergeleitete nachricht|message transféré|mensaje reenviado/i;

const WROTE =
  /wrote|writes|schrieb|écrit|escribió|escreveu|scritto|schreef|skrev|kirjoitti|pisze|napisał|napsal|yazdı|писал|пишет|写道|寫道|작성|メール|メッセージ/i;
const DATE = /\b(19|20)\d\d\b|\d:\d\d/;
const ADDRESS = /\S@\S/;

const RULE = /^(-{2,}[^-]{0,40}-{2,}|_{8,})$/;
const HEADER = /^\*?[\p{L} -]{1,20}[:：]/u;
const FROM_HEADER =
  /^\*?(from|von|de|van|da|fra|från|od|от|lähettäjä|差出人|发件人|寄件者|보낸 사람) ?[:：]/i;
const POINTS_BELOW =
  /\b(below|in-?line|in (red|blue|green|bold|caps)|unten|ci-dessous|abajo|abaixo|sotto|hieronder)\b/i;

export const isReplySubject = (subject: string): boolean => REPLY_SUBJECT.test(subject);

const isBlank = (line: string) => line.trim() === '';
const isQuoted = (line: string) => line.startsWith('>');
const marker = (line = '') => (line.length > MAX_MARKER_LENGTH ? '' : line.trim());

function lastWritten(lines: string[], before: number): number {
  let index = before - 1;
  while (index >= 0 && isBlank(lines[index] ?? '')) index -= 1;
  return index;
}

function wordPairs(text: string): string[] {
  const words = text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.slice(1).map((word, index) => `${words[index]} ${word}`);
}

/** Outlook's way: a From, Sent and To block, and under it the earlier mail with no mark on its lines. */
function withoutCopiedMail(lines: string[], earlier: string[]): string[] {
  const start = lines.findIndex(
    (line, index) =>
      FROM_HEADER.test(marker(line)) &&
      [1, 2].every((offset) => HEADER.test(lines[index + offset] ?? '')) &&
      lines.slice(index, index + 4).some((header) => ADDRESS.test(header) || DATE.test(header)),
  );
  if (start < 0) return lines;
  const above = lastWritten(lines, start);
  const own = lines.slice(0, RULE.test(marker(lines[above])) ? above : start);

  // Answers can be typed into such a copy, and nothing tells them from it but the words.
  if (earlier.length === 0) return own.some((line) => POINTS_BELOW.test(line)) ? lines : own;
  const known = new Set(earlier.flatMap(wordPairs));
  const end = lines.findIndex((line, index) => index > start && (isBlank(line) || !HEADER.test(line)));
  const copy = end < 0 ? '' : lines.slice(end).join('\n');
  return wordPairs(copy).every((pair) => known.has(pair)) ? own : lines;
}

function isAttribution(text: string): boolean {
  return /[:：]$/.test(text) && [WROTE, DATE, ADDRESS].filter((sign) => sign.test(text)).length >= 2;
}

/** Where "On Monday, Ines wrote:" begins, if it ends on line `last`. Mail programs wrap it once. */
function attributionStart(lines: string[], last: number): number | undefined {
  const [first, second] = [marker(lines[last - 1]), marker(lines[last])];
  const isCut = first.endsWith('<') || first.endsWith('>') || /^(<|\S+>|\S+$)/.test(second);
  const isOpened = /^(On|Am|Le|El|Em|Il|Op|Den) /.test(first) && !/[.!?]$/.test(first);
  const isWrapped = DATE.test(first) && !DATE.test(second) && (isCut || isOpened);
  if (isWrapped && isAttribution(`${first} ${second}`)) return last - 1;
  return isAttribution(second) ? last : undefined;
}

/** Quotes with answers between them stay, since the answers make no sense alone. */
function withoutQuote(lines: string[], isReply: boolean): string[] {
  const end = lines.findLastIndex(isQuoted) + 1;
  if (end === 0) return lines;
  const above = lines.slice(0, end).findLastIndex((line) => !isQuoted(line) && !isBlank(line));
  const isAtEnd = lines.slice(end).every(isBlank);
  const isOnlyQuote = !lines.slice(0, above + 1).some(isQuoted);

  const attribution = attributionStart(lines, above);
  if (attribution !== undefined && (isAtEnd || isOnlyQuote))
    return [...lines.slice(0, attribution), ...lines.slice(end)];
  // A colon above means that the sender quotes on purpose, as in "The page says:".
  const isIntroduced = /[:：]$/.test(marker(lines[above]));
  return isAtEnd && isReply && !isIntroduced ? lines.slice(0, above + 1) : lines;
}

export function newTextOf(text: string, { subject, isReply, earlier }: MailContext): string {
  const lines = text.split('\n');
  const isForward =
    FORWARD_SUBJECT.test(subject ?? '') || lines.some((line) => !isQuoted(line) && FORWARD_MARK.test(line));
  if (isForward) return text;
  const own = withoutQuote(withoutCopiedMail(lines, earlier), isReply || isReplySubject(subject ?? ''));
  return own.join('\n').trim() || text;
}
