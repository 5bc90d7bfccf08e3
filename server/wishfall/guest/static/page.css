/* The guest page around the gifts: masthead, hero, footer, dialog content and toasts. */

body,
#event {
  display: flex;
  flex-direction: column;
}

body {
  min-height: 100dvh;
}

html:has(dialog[open]) {
  overflow: hidden;
}

#event,
main {
  flex: 1;
}

.masthead,
.hero {
  background: var(--accent-surface);
}

.language-switcher {
  position: relative;
}

.language-switcher summary::-webkit-details-marker {
  display: none;
}

.language-switcher summary.text-button:active {
  scale: none;
}

/* Covers the viewport, so that a tap outside the menu closes it without a script. */
.language-switcher[open] summary::before {
  content: '';
  position: fixed;
  inset: 0;
  z-index: 1;
  cursor: default;
}

.language-switcher nav {
  position: absolute;
  right: 0;
  z-index: 2;
  width: 184px;
  padding: 6px;
  border: 1px solid var(--border);
  border-radius: var(--radius-large);
  background: var(--background);
  box-shadow: var(--shadow);
}

.language-switcher a {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
  padding-inline: 12px;
  border-radius: 10px;
  color: inherit;
  font-weight: 500;
  text-decoration: none;
}

.language-switcher a:hover {
  background: var(--surface);
}

.hero {
  padding-block: 8px 28px;
  text-align: center;
}

.eyebrow {
  color: var(--accent-text);
  font-size: 0.8125rem;
  font-weight: 600;
  letter-spacing: 0.03em;
  text-transform: uppercase;
}

.hero h1 {
  max-width: 860px;
  margin: 6px auto 0;
  font-size: clamp(1.875rem, 1.3rem + 2.4vw, 3rem);
  line-height: 1.15;
  text-wrap: balance;
}

.note {
  max-width: 620px;
  margin: 10px auto 0;
  color: var(--text-secondary);
  font-size: 1rem;
  white-space: pre-line;
}

.gift-section {
  padding-top: 20px;
}

.footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 0 24px;
  padding-block: 24px max(24px, env(safe-area-inset-bottom));
}

.footer .text-button {
  font-weight: 500;
}

.dialog-header {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-block: -8px -4px;
}

.success-mark {
  display: grid;
  flex: none;
  place-items: center;
  width: 28px;
  height: 28px;
  border-radius: 50%;
  background: var(--success);
  color: var(--background);
  animation: grow-in 0.35s cubic-bezier(0.3, 1.6, 0.6, 1);
}

.success-mark .icon {
  stroke-width: 2.8;
}

@keyframes grow-in {
  from {
    scale: 0.3;
  }
}

.dialog-header .text-button {
  margin-inline: auto -10px;
  font-size: 1.25rem;
}

.private-link {
  padding-top: 16px;
  border-top: 1px solid var(--border);
}

.private-link > div {
  display: flex;
  gap: 8px;
  margin-top: 4px;
}

.private-link .input {
  min-width: 0;
  min-height: 44px;
  padding-block: 8px;
  color: var(--text-secondary);
  text-overflow: ellipsis;
}

.private-link .button {
  flex: none;
}

.toasts {
  position: fixed;
  inset: auto 16px max(16px, env(safe-area-inset-bottom));
  display: grid;
  justify-items: center;
  gap: 8px;
  pointer-events: none;
}

.toast {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 20px;
  border-radius: var(--radius-large);
  background: var(--text);
  color: var(--background);
  box-shadow: var(--shadow);
  animation: slide-in 0.2s ease-out;
}

.toast strong {
  display: block;
}

.toast .icon {
  font-size: 1.25rem;
}

@media (min-width: 720px) {
  .hero {
    padding-block: 0 40px;
  }

  .gift-section {
    padding-top: 28px;
  }
}
