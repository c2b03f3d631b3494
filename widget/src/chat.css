@import 'palette';

* {
  box-sizing: border-box;
  margin: 0;
}
body,
main {
  display: flex;
  flex-direction: column;
}
body {
  height: 100dvh;
  background: var(--page);
  color: var(--ink);
  font:
    1rem/1.5 Lexend,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  flex: 1;
  width: min(100%, 700px);
  min-height: 0;
  margin: 0 auto;
}
header {
  display: flex;
  align-items: center;
  min-height: 56px;
  padding: 0 max(8px, 50% - 342px);
  border-bottom: 1px solid var(--divider);
  background: var(--card);
}
h1 {
  flex: 1;
  padding: 0 8px;
  font-size: 1.125rem;
}
h1,
.chosen span,
.file span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
svg {
  flex: none;
  width: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
a {
  color: inherit;
}
button,
input,
textarea {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
button:enabled {
  cursor: pointer;
}
button:enabled:active {
  opacity: 0.6;
}
:focus-visible {
  outline: 2px solid var(--ink);
  outline-offset: -2px;
}

.hint,
.meta,
::placeholder {
  color: var(--muted);
}
.problem,
.notice,
.plain,
label {
  font-size: 0.875rem;
}
.problem {
  color: var(--rust);
}
.notice:not(:empty) {
  margin: 8px 16px 0;
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--amberWash);
  color: var(--amber);
}
.round {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  color: var(--muted);
}
.plain {
  min-height: 44px;
  padding: 0 12px;
  font-weight: 600;
}

.welcome {
  flex: 1;
  padding: 24px 16px 8px;
  overflow-y: auto;
}
.welcome h2 {
  font-size: 1.75rem;
}
.field {
  margin-top: 16px;
}
.field input {
  width: 100%;
  height: 48px;
  margin: 4px 0;
  padding: 0 16px;
  border: 1px solid var(--edge);
  border-radius: 12px;
  background: var(--field);
}
.field [aria-invalid='true'] {
  border-color: var(--rust);
}

.thread {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow-y: auto;
  overscroll-behavior: contain;
}
.thread > div,
.message {
  display: flex;
  flex-direction: column;
  gap: 4px;
}
.thread > div {
  margin-bottom: auto;
  padding: 4px 16px 16px;
}
.message {
  align-items: flex-start;
}
.own {
  align-items: flex-end;
  margin-top: 2px;
}
.meta {
  font-size: 0.75rem;
}
.author {
  margin-top: 12px;
}
.author bdi {
  margin-right: 4px;
  color: var(--ink);
  font-weight: 600;
}
.body {
  max-width: 100%;
  overflow: hidden;
  white-space: pre-wrap;
}
.own .body {
  max-width: 80%;
  padding: 10px 16px;
  border-radius: 20px 20px 6px;
  background: var(--ink);
  color: var(--page);
}
.failed .body {
  background: var(--rustWash);
  color: var(--ink);
}
.failed .problem {
  text-align: right;
}
.photo,
.file,
.chosen div {
  border: 1px solid var(--divider);
  border-radius: 12px;
  background: var(--card);
}
.photo {
  width: 220px;
  min-height: 44px;
  max-height: 280px;
  overflow: hidden;
}
.photo img {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.file,
.chosen div {
  display: flex;
  align-items: center;
  max-width: 100%;
  min-height: 44px;
  padding-left: 12px;
  font-size: 0.875rem;
}
.file {
  gap: 8px;
  padding-right: 12px;
}
.file small {
  flex: none;
}

.composer {
  padding: 0 16px 16px;
}
.composer > :not(:empty) {
  margin-top: 8px;
}
.chosen {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  max-height: 100px;
  overflow-y: auto;
}
.pill {
  display: flex;
  align-items: flex-end;
  padding: 2px;
  border: 1px solid var(--edge);
  border-radius: 24px;
}
.pill:focus-within {
  border-color: var(--ink);
}
.pill textarea {
  flex: 1;
  min-width: 0;
  max-height: 120px;
  padding: 10px 4px 10px 14px;
  outline: 0;
  resize: none;
}
.send:enabled {
  padding: 4px;
  background: var(--ink) content-box;
  color: var(--page);
}
