/** The script that a shop adds to its pages: a launcher, which opens the hosted chat in a frame. */
import css from './embed.css';
import { EMBEDDED, type ToChat, type ToLauncher } from './frameProtocol';
import { ICONS } from './icons';
import { storageFor } from './storage';

const chatUrl = new URL('.', (document.currentScript as HTMLScriptElement).src).href.slice(0, -1);
const { origin } = new URL(chatUrl);
const storage = storageFor(chatUrl);

function create<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]> = {},
) {
  return Object.assign(document.createElement(tag), properties);
}

function createIcon(outline: string): SVGElement {
  const SVG = 'http://www.w3.org/2000/svg';
  const icon = document.createElementNS(SVG, 'svg');
  icon.setAttribute('viewBox', '0 0 24 24');
  icon.appendChild(document.createElementNS(SVG, 'path')).setAttribute('d', outline);
  return icon;
}

const frame = create('iframe', { title: 'Chat', hidden: true });
const launcher = create('button', { type: 'button' });
const badge = create('span');
let unread = 0;
let isLoaded = false;

function tellChat(news: ToChat): void {
  if (isLoaded) frame.contentWindow?.postMessage(news, origin);
}

function render(): void {
  const isShown = !frame.hidden;
  launcher.setAttribute('aria-expanded', String(isShown));
  launcher.setAttribute(
    'aria-label',
    isShown ? 'Hide chat' : `Open chat${unread ? `, ${unread} unread` : ''}`,
  );
  launcher.replaceChildren(createIcon(isShown ? ICONS.close : ICONS.chat), badge);
  badge.textContent = unread && !isShown ? String(unread) : '';
  tellChat({ type: 'shown', isShown });
}

function loadChat(): void {
  frame.src ||= chatUrl + EMBEDDED;
}

function show(isShown: boolean): void {
  frame.hidden = !isShown;
  loadChat();
  render();
  (isShown ? frame : launcher).focus();
}

function mount(): void {
  // A shadow root keeps the shop's styles out, and an adopted sheet passes the shop's content policy.
  const root = document.body.appendChild(create('div')).attachShadow({ mode: 'open' });
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(css);
  root.adoptedStyleSheets = [sheet];
  root.append(frame, launcher);
  render();
  // Only someone who has written can have a reply waiting. No one else loads the chat before they open it.
  if (storage.read().token) loadChat();
}

launcher.addEventListener('click', () => show(Boolean(frame.hidden)));

frame.addEventListener('load', () => {
  isLoaded = frame.src !== '';
  tellChat({ type: 'memory', memory: storage.read() });
});
storage.watch((memory) => tellChat({ type: 'memory', memory }));

addEventListener('message', ({ source, origin: sender, data }: MessageEvent<ToLauncher>) => {
  if (source !== frame.contentWindow || sender !== origin) return;
  if (data.type === 'close') return show(false);
  if (data.type === 'remember') return storage.write(data.name, data.value);
  unread = data.count;
  render();
});

if (document.body) mount();
else addEventListener('DOMContentLoaded', mount);
