import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { AxiosError, AxiosResponse } from 'axios';
import { MAX_SOURCE_LENGTH } from '@support/domain';
import type { Config } from '../../config';
import { PermanentFailure } from '../../jobs';
import { AddressRefused, guardedHttp } from '../../outbound';

const TIME_LIMIT_MS = 15_000;
const READER_HEAP_MB = 512;

/** Runs in a thread of its own: a large page takes seconds to parse, and the parser's memory goes with the thread. */
const READER = `
  const { parentPort, workerData: { html, from } } = require('node:worker_threads');
  const load = require('node:module').createRequire(from);
  const { document } = load('linkedom').parseHTML(html);
  const article = new (load('@mozilla/readability').Readability)(document).parse();
  const heading = (node, walk, builder) => {
    builder.openBlock({ leadingLineBreaks: 2 });
    builder.addLiteral('#'.repeat(Number(node.name[1]) || 6) + ' ');
    walk(node.children, builder);
    builder.closeBlock({ trailingLineBreaks: 2 });
  };
  parentPort.postMessage(load('html-to-text').convert(article?.content ?? '', {
    wordwrap: false,
    formatters: { heading },
    selectors: [
      ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'dt', 'summary'].map((selector) => ({ selector, format: 'heading' })),
      { selector: 'a', options: { ignoreHref: true } },
      { selector: 'img', format: 'skip' },
      { selector: 'ul', options: { itemPrefix: '- ' } },
      { selector: 'table', format: 'dataTable', options: { uppercaseHeaderCells: false, maxColumnWidth: 1000 } },
    ],
  }));
`;

async function readableText(html: string): Promise<string> {
  const reader = new Worker(READER, {
    eval: true,
    execArgv: [],
    workerData: { html, from: import.meta.url },
    resourceLimits: { maxOldGenerationSizeMb: READER_HEAP_MB },
  });
  try {
    const [text] = (await once(reader, 'message', { signal: AbortSignal.timeout(TIME_LIMIT_MS) })) as [
      string,
    ];
    return text;
  } catch {
    throw new PermanentFailure('No readable text could be taken from the page. Paste its text instead.');
  } finally {
    await reader.terminate();
  }
}

function reasonOf({ cause, code, message, response }: AxiosError): string {
  if (cause instanceof AddressRefused) return cause.message;
  if (response && response.status >= 300) return `The page answered with status ${response.status}.`;
  if (code === 'ERR_CANCELED' || code === 'ECONNABORTED') return 'The page took more than 15 seconds.';
  if (message.includes('maxContentLength')) return 'The page is larger than 5 MB.';
  if (code === 'ERR_FR_TOO_MANY_REDIRECTS') return 'The page redirects too many times.';
  return `The page could not be reached (${code}). Check its address.`;
}

async function download(config: Config, url: string): Promise<AxiosResponse<Buffer>> {
  const http = await guardedHttp(config);
  const headers = { accept: 'text/html, text/plain' };
  return http
    .get<Buffer>(url, { responseType: 'arraybuffer', headers, signal: AbortSignal.timeout(TIME_LIMIT_MS) })
    .catch((error: AxiosError) => Promise.reject(new PermanentFailure(reasonOf(error))));
}

/** A page's readable content, with its headings marked as in Markdown. */
export async function readPage(config: Config, url: string): Promise<string> {
  const { data, headers } = await download(config, url);
  const contentType = String(headers['content-type'] ?? 'text/html');
  const isHtml = /html/i.test(contentType);
  if (!isHtml && !/^text\//i.test(contentType))
    throw new PermanentFailure('The address is not a web page or a text file.');

  const { decodeBuffer } = await import('encoding-sniffer');
  const charset = /charset="?([\w-]+)/i.exec(contentType)?.[1];
  const page = decodeBuffer(data, { transportLayerEncodingLabel: charset, defaultEncoding: 'utf-8' });
  const text = (isHtml ? await readableText(page) : page).replaceAll('\0', '');
  if (text.length > MAX_SOURCE_LENGTH)
    throw new PermanentFailure('The page holds more than 500,000 characters of text.');
  return text;
}
