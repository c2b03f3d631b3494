import type { AddressObject, ParsedMail, StructuredHeader } from 'mailparser';
import { emailAddress, excerpt, MAX_MESSAGE_LENGTH } from '@support/domain';
import { prepareAttachment, type PreparedAttachment } from '../attachments';
import { textOfHtml } from './htmlText';
import { newTextOf } from './newText';

export const MAX_MAIL_MEGABYTES = 40;
const MAX_TEXT_LENGTH = 200_000;
const MAX_FILES = 100;
const MAX_ANCESTORS = 20;

export interface Correspondent {
  name: string | null;
  address: string;
}

export interface Mail {
  from: Correspondent | undefined;
  replyTo: Correspondent | undefined;
  subject: string | null;
  mailId: string | undefined;
  /** The Message-IDs that it answers, oldest first. For a bounce, that of the returned mail too. */
  ancestors: string[];
  text: string;
  files: PreparedAttachment[];
  isBounce: boolean;
  isAutomatic: boolean;
}

/** PostgreSQL refuses NUL, and none of these belongs in a text. */
const printable = (text: string) => text.replace(/\r\n?/g, '\n').replace(/[^\P{Cc}\t\n]|\p{Cs}/gu, '');
const oneLine = (text: string | undefined, max: number) => excerpt(printable(text ?? ''), max) || null;

function correspondentOf(header: AddressObject | undefined): Correspondent | undefined {
  // An unquoted comma or colon in a name makes a list or a group of one sender.
  const senders = header?.value.flatMap((entry) => entry.group ?? entry);
  const first = senders?.find(({ address }) => address && emailAddress().isValidSync(address));
  const address = first?.address?.toLowerCase();
  if (!first || !address) return undefined;
  const name = oneLine(first.name, 120);
  return { address, name: name?.toLowerCase() === address ? null : name };
}

const mailIdsIn = (text: string): string[] => text.match(/<[!-;=?-~]{1,250}>/g) ?? [];

/** The thread's first mail and its latest ones, which is what mail programs thread by. */
export function trimAncestors(ids: string[]): string[] {
  const unique = [...new Set(ids)];
  unique.splice(1, unique.length - MAX_ANCESTORS);
  return unique;
}

function rawHeader({ headerLines }: ParsedMail, name: string): string | undefined {
  const line = headerLines.find(({ key }) => key === name)?.line;
  return line?.slice(line.indexOf(':') + 1).trim();
}

const contentTypeOf = ({ headers }: ParsedMail) =>
  headers.get('content-type') as StructuredHeader | undefined;

function isBounce(mail: ParsedMail): boolean {
  const sender = mail.from?.value[0];
  return (
    contentTypeOf(mail)?.params['report-type']?.toLowerCase() === 'delivery-status' ||
    /^mailer-daemon(@|$)/i.test(sender?.address || (sender?.name ?? '')) ||
    mail.headers.has('x-failed-recipients')
  );
}

/** RFC 3834's marks, and those that common mail servers use in their place. */
const AUTOMATIC_HEADERS: Record<string, RegExp> = {
  'auto-submitted': /^(?!no\b)/i,
  precedence: /^(bulk|junk|auto_reply)/i,
  'return-path': /^<>/,
  'content-type': /^multipart\/report/i,
  'x-autoreply': /^/,
  'x-autorespond': /^/,
};

function isAutomatic(mail: ParsedMail): boolean {
  return Object.entries(AUTOMATIC_HEADERS).some(([name, pattern]) => {
    const value = rawHeader(mail, name);
    return value !== undefined && pattern.test(value);
  });
}

function returnedMailIds({ attachments, text = '' }: ParsedMail): string[] {
  const returned = attachments.filter(({ contentType }) => contentType.includes('rfc822'));
  const heads = returned.map(({ content }) => content.toString('latin1', 0, 50_000));
  return [text, ...heads].flatMap((part) => mailIdsIn(/^message-id:\s{0,9}\S+/im.exec(part)?.[0] ?? ''));
}

async function textOf(mail: ParsedMail): Promise<string> {
  // mailparser's own text of an HTML mail is wrapped at 80 columns and lists every image's address.
  const isHtmlOnly = !mail.text?.trim() || contentTypeOf(mail)?.value.toLowerCase() === 'text/html';
  const text = mail.html && isHtmlOnly ? await textOfHtml(mail.html) : (mail.text ?? '');
  return printable(text.slice(0, MAX_TEXT_LENGTH)).trim();
}

async function filesOf({ attachments }: ParsedMail): Promise<PreparedAttachment[]> {
  const files = [];
  for (const { filename, contentType: mimeType, content: bytes } of attachments.slice(0, MAX_FILES)) {
    const name = filename ?? (mimeType.includes('rfc822') ? 'message.eml' : 'attachment');
    files.push(await prepareAttachment({ name, mimeType, bytes }));
  }
  return files;
}

async function parse(source: Buffer): Promise<ParsedMail> {
  const { simpleParser } = await import('mailparser');
  return simpleParser(source, {
    keepCidLinks: true,
    skipTextLinks: true,
    maxHtmlLengthToParse: MAX_TEXT_LENGTH,
    checksumAlgo: false,
  });
}

async function interpret(mail: ParsedMail): Promise<Mail> {
  const bounced = isBounce(mail);
  const answered = mailIdsIn([mail.references, mail.inReplyTo].flat().join(' '));
  const filesLeft = mail.attachments.length - MAX_FILES;
  const text = await textOf(mail);
  return {
    from: correspondentOf(mail.from),
    replyTo: correspondentOf(mail.replyTo),
    subject: oneLine(mail.subject, 250),
    mailId: mailIdsIn(mail.messageId ?? '')[0],
    ancestors: trimAncestors(bounced ? [...answered, ...returnedMailIds(mail)] : answered),
    text: filesLeft > 0 ? `[${filesLeft} more attachments are only in the mailbox.]\n\n${text}` : text,
    files: await filesOf(mail),
    isBounce: bounced,
    isAutomatic: bounced || isAutomatic(mail),
  };
}

/** A remark in a mail's place, under its sender and thread. It is automatic, so that no assistant answers it. */
export async function remarkOn(source: Buffer, problem: string): Promise<Mail> {
  const head = source.toString('latin1', 0, 64 * 1024).split(/\r?\n\r?\n/, 1)[0];
  const mail = await interpret(await parse(Buffer.from(`${head}\r\n\r\n`, 'latin1')));
  return { ...mail, text: `[This mail ${problem}. Open it in the mailbox.]`, files: [], isAutomatic: true };
}

export const UNREADABLE = 'could not be read';

/** Nothing came of it, although it is not just a subject with an empty body. */
function isBroken(mail: ParsedMail): boolean {
  if (mail.text || mail.html || mail.attachments.length > 0) return false;
  return !mail.subject || /^multipart/i.test(contentTypeOf(mail)?.value ?? '');
}

/** Never fails for what is in the mail. */
export async function readMail(source: Buffer): Promise<Mail> {
  const mail = await parse(source)
    .then((parsed) => (isBroken(parsed) ? undefined : interpret(parsed)))
    .catch(() => undefined);
  return mail ?? remarkOn(source, UNREADABLE);
}

/** What the agent first sees of a mail, and its whole text when that is more. */
export function presentMail({ text, subject, ancestors, isBounce, files }: Mail, earlier: string[] = []) {
  if (!text) return { body: files.length > 0 ? '' : (subject ?? '[This mail has no text.]'), original: null };
  const own = isBounce ? text : newTextOf(text, { subject, isReply: ancestors.length > 0, earlier });
  const body = own.length > MAX_MESSAGE_LENGTH ? `${printable(own.slice(0, MAX_MESSAGE_LENGTH - 1))}…` : own;
  return { body, original: body === text ? null : text };
}
