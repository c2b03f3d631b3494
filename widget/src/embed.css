@import 'palette';

:host {
  all: initial !important;
}
button,
iframe {
  position: fixed;
  right: 20px;
  z-index: 2147483000;
  box-sizing: border-box;
  box-shadow: 0 4px 24px -8px var(--scrim);
}
button {
  bottom: 20px;
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  padding: 0;
  border: 1px solid var(--page);
  border-radius: 50%;
  background: var(--ink);
  color: var(--page);
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
svg {
  width: 26px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
span {
  position: absolute;
  top: -4px;
  right: -4px;
  box-sizing: border-box;
  min-width: 22px;
  padding: 0 6px;
  border-radius: 11px;
  background: var(--brand);
  color: var(--onBrand);
  font:
    600 12px/22px system-ui,
    sans-serif;
}
span:empty {
  display: none;
}
iframe {
  bottom: 88px;
  width: 380px;
  height: min(640px, 100% - 108px);
  border: 1px solid var(--divider);
  border-radius: 20px;
  background: var(--page);
}
@media (max-width: 480px), (max-height: 480px) {
  iframe {
    inset: 0;
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }
  [aria-expanded='true'] {
    display: none;
  }
}
