/* Brand, icons, cards, badges, notices, empty states and dialogs. */

.brand {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  font-size: 1rem;
  font-weight: 600;
  white-space: nowrap;
}

.icon {
  flex: none;
  width: 1.15em;
  height: 1.15em;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: var(--radius-large);
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 4px 10px;
  border-radius: var(--radius-pill);
  background: var(--surface);
  font-size: 0.75rem;
  font-weight: 700;
}

.badge .icon {
  stroke-width: 2.4;
}

.notice {
  display: flex;
  gap: 12px;
  padding: 12px 16px;
  border-radius: var(--radius-large);
  background: var(--surface);
}

.notice > .icon {
  width: 22px;
  height: 22px;
}

.notice strong {
  display: block;
  font-weight: 600;
}

.badge-accent,
.notice-accent {
  background: var(--accent-surface);
}

.badge-accent,
.notice-accent > .icon {
  color: var(--accent-text);
}

.badge-success,
.notice-success {
  background: var(--success-surface);
}

.badge-success,
.notice-success > .icon {
  color: var(--success);
}

.badge-danger,
.notice-danger {
  background: var(--danger-surface);
  color: var(--danger);
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  max-width: 400px;
  margin-inline: auto;
  padding-block: 56px;
  text-align: center;
  text-wrap: balance;
}

.empty-state .button {
  margin-top: 16px;
}

.emblem {
  display: grid;
  place-items: center;
  width: 88px;
  height: 88px;
  margin-bottom: 12px;
  border-radius: 28px;
  background: var(--accent-surface);
  color: var(--accent);
  font-size: 36px;
  rotate: -6deg;
}

/* A bottom sheet on a phone, a centred card on a wider screen. */
.dialog {
  width: 100%;
  max-width: none;
  max-height: calc(100% - 24px);
  margin: auto 0 0;
  padding: 0;
  overflow-y: auto;
  overscroll-behavior: contain;
  border: 0;
  border-radius: 24px 24px 0 0;
  background: var(--background);
  color: inherit;
  box-shadow: var(--shadow);
  animation: slide-in 0.2s ease-out;
}

.dialog > .stack {
  padding: 20px 20px max(20px, env(safe-area-inset-bottom));
}

.dialog::backdrop {
  background: rgb(0 0 0 / 55%);
}

@keyframes slide-in {
  from {
    translate: 0 24px;
  }
}

@media (min-width: 560px) {
  .dialog {
    width: 440px;
    margin: auto;
    border: 1px solid var(--border);
    border-radius: 24px;
  }

  .dialog > .stack {
    padding: 24px;
  }
}
