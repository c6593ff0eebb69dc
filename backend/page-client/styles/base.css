* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--canvas);
  color: var(--text);
  font:
    500 1rem / 1.5 'Inter Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

h1,
h2 {
  font-weight: 900;
  line-height: 1.1;
  letter-spacing: -0.035em;
  text-wrap: balance;
}

h2 {
  font-size: 1.375rem;
  line-height: 1.25;
  letter-spacing: -0.025em;
}

a {
  color: var(--accent-text);
  text-decoration: none;
}

button {
  border: 0;
  font: inherit;
  cursor: pointer;
}

:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

.kicker {
  font-size: 0.75rem;
  font-weight: 800;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}

.caption {
  color: var(--text-caption);
  font-size: 0.875rem;
  text-wrap: balance;
}

.icon {
  flex: none;
  width: 24px;
  height: 24px;
  fill: currentColor;
}

.wordmark {
  display: flex;
  align-items: center;
  gap: 0.45em;
  font-size: 1.125rem;
  font-weight: 900;
  letter-spacing: -0.03em;
}

.wordmark svg {
  width: 1.55em;
  height: 1.55em;
}

.button,
.icon-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  border-radius: 999px;
  transition:
    scale 120ms,
    opacity 120ms;
}

.button:active,
.icon-button:active {
  scale: 0.97;
  opacity: 0.7;
}

.button {
  gap: 8px;
  min-height: 56px;
  padding: 8px 28px;
  background: var(--placeholder);
  color: var(--text);
  font-weight: 800;
  text-align: center;
}

.button.primary {
  background: var(--accent);
  color: var(--on-accent);
}

.button.inverse {
  background: var(--inverse);
  color: var(--on-inverse);
}

.icon-button {
  flex: none;
  width: 44px;
  height: 44px;
  padding: 0;
  background: var(--glass-light);
  color: var(--on-media);
}

.pill {
  padding: 8px 16px;
  border-radius: 999px;
  background: var(--action-bar);
  color: var(--on-media);
  font-size: 0.875rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}

.notice-page {
  display: grid;
  grid-template-rows: auto 1fr;
  min-height: 100svh;
  padding: 24px 20px;
}

.notice {
  display: grid;
  justify-items: center;
  gap: 12px;
  max-width: 28rem;
  margin: auto;
  padding: 48px 20px;
  text-align: center;
}

.notice > .icon {
  width: 72px;
  height: 72px;
  margin-bottom: 8px;
  padding: 18px;
  border-radius: 26px;
  background: var(--accent-tint);
  color: var(--accent-text);
}

.notice p {
  margin-bottom: 12px;
  text-wrap: balance;
  color: var(--text-secondary);
}

@media (hover: hover) {
  .button:hover,
  .icon-button:hover {
    opacity: 0.88;
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
