/** The script that a shop adds to its pages: a launcher, which opens the hosted chat in a frame. */
import css from './embed.css';
import type { ToChat, ToLauncher } from './frameProtocol';
import { ICONS } from './icons';
import { load, save } from './storage';

const chatUrl = new URL('.', (document.currentScript as HTMLScriptElement).src).href.slice(0, -1);
const { origin } = new URL(chatUrl);
const startedKey = `started:${chatUrl}`;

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

function render(): void {
  const isShown = !frame.hidden;
  launcher.setAttribute('aria-expanded', String(isShown));
  launcher.setAttribute(
    'aria-label',
    isShown ? 'Hide chat' : `Open chat${unread ? `, ${unread} unread` : ''}`,
  );
  launcher.replaceChildren(createIcon(isShown ? ICONS.close : ICONS.chat), badge);
  badge.textContent = unread && !isShown ? String(unread) : '';
  if (frame.dataset.isReady) frame.contentWindow?.postMessage({ isShown } satisfies ToChat, origin);
}

function loadChat(): void {
  frame.src ||= chatUrl;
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
  if (load(startedKey, false)) loadChat();
}

launcher.addEventListener('click', () => show(Boolean(frame.hidden)));

addEventListener('message', ({ source, origin: sender, data }: MessageEvent<ToLauncher>) => {
  if (source !== frame.contentWindow || sender !== origin) return;
  if (data.type === 'close') return show(false);
  frame.dataset.isReady = 'true';
  unread = data.unread;
  if (data.hasStarted) save(startedKey, true);
  render();
});

if (document.body) mount();
else addEventListener('DOMContentLoaded', mount);
