/* Fonts, design tokens, element defaults and page layout. */

@font-face {
  font-family: Inter;
  font-weight: 400 700;
  font-display: swap;
  src: url(fonts/inter-latin-ext.woff2) format('woff2');
  unicode-range: U+100-2FF, U+1E00-1EFF, U+20A0-20BF;
}

@font-face {
  font-family: Inter;
  font-weight: 400 700;
  font-display: swap;
  src: url(fonts/inter-cyrillic.woff2) format('woff2');
  unicode-range: U+400-45F, U+490-491, U+2116;
}

/* Declared last, so that it takes precedence where the ranges overlap. */
@font-face {
  font-family: Inter;
  font-weight: 400 700;
  font-display: swap;
  src: url(fonts/inter-latin.woff2) format('woff2');
  unicode-range: U+0-FF, U+2BC, U+2000-206F, U+20AC, U+2122, U+2212;
}

:root {
  --background: #ffffff;
  --surface: #f5f5f4;
  --text: #2a2a2a;
  --text-secondary: #6b6b70;
  --border: #eaeae8;
  --accent: #e4760f;
  --accent-text: #a84e00;
  --accent-surface: #fff1e3;
  --success: #157f3d;
  --success-surface: #e6f6ec;
  --danger: #c62828;
  --danger-surface: #fdecec;
  --radius-small: 12px;
  --radius-large: 16px;
  --radius-pill: 999px;
  --shadow: 0 12px 40px rgb(0 0 0 / 18%);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #1b1b1c;
    --surface: #2a2a2a;
    --text: #f4f4f4;
    --text-secondary: #a6a6ac;
    --border: #353537;
    --accent: #ff9500;
    --accent-text: #ffb04d;
    --accent-surface: #3a2810;
    --success: #5bd68a;
    --success-surface: #16301f;
    --danger: #ff8a80;
    --danger-surface: #3b1d1b;
  }
}

*,
::before,
::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  text-wrap: pretty;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: 100%;
}

h1,
h2,
h3,
p {
  margin: 0;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1.25rem;
  font-weight: 600;
  line-height: 1.3;
  letter-spacing: -0.01em;
}

a {
  color: var(--accent-text);
}

button,
input,
textarea {
  color: inherit;
  font: inherit;
}

:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

[hidden] {
  display: none !important;
}

.container {
  width: 100%;
  max-width: 1152px;
  margin-inline: auto;
  padding-inline: max(16px, env(safe-area-inset-left), env(safe-area-inset-right));
}

.top-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 56px;
}

.page {
  padding-block: 24px 64px;
}

.narrow {
  max-width: 420px;
  margin: 4vh auto 0;
}

.narrow h1 + p {
  margin-top: 8px;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

.prose {
  max-width: 680px;
  margin-inline: auto;
  font-size: 1rem;
  line-height: 1.6;
}

.prose > * + * {
  margin-top: 12px;
}

.prose > h2 {
  margin-top: 32px;
}

.secondary {
  color: var(--text-secondary);
}

.metadata {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (min-width: 720px) {
  .container {
    padding-inline: 32px;
  }

  .top-bar {
    min-height: 76px;
  }
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::backdrop {
    animation: none !important;
    transition: none !important;
  }
}
