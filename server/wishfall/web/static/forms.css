/* Buttons and form fields. */

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 4px 24px;
  border: 1px solid transparent;
  border-radius: var(--radius-pill);
  background: var(--text);
  color: var(--background);
  font-size: 1rem;
  font-weight: 600;
  line-height: 1.15;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
  transition: scale 0.1s;
}

.button-small {
  min-height: 44px;
  padding-inline: 16px;
  font-size: 0.875rem;
}

.button-outline {
  border-color: var(--text);
  background: none;
  color: var(--text);
}

.button-tonal {
  background: var(--surface);
  color: var(--text);
}

.button-danger {
  background: var(--danger);
}

.button:disabled {
  border-color: transparent;
  background: var(--surface);
  color: var(--text-secondary);
  cursor: not-allowed;
}

.button[aria-busy='true']::before {
  content: '';
  flex: none;
  width: 1em;
  height: 1em;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.7s linear infinite;
}

.text-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  border: 0;
  border-radius: var(--radius-small);
  background: none;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:not(:disabled):active,
.text-button:not(:disabled):active {
  scale: 0.97;
}

@media (hover: hover) {
  .button:not(:disabled):hover {
    box-shadow: inset 0 0 0 100px rgb(128 128 128 / 12%);
  }

  .text-button:not(:disabled):hover {
    color: var(--text);
  }
}

.field {
  display: grid;
  gap: 6px;
}

.field label,
.choices legend {
  font-size: 0.8125rem;
  font-weight: 600;
}

.input {
  width: 100%;
  min-height: 52px;
  padding: 13px 16px;
  border: 1px solid var(--border);
  border-radius: var(--radius-small);
  background: var(--surface);
  /* Below 16px, iOS zooms the page when the field receives focus. */
  font-size: 1rem;
  resize: vertical;
}

.input:focus-visible {
  outline-offset: -1px;
}

.input[aria-invalid='true'] {
  border-color: var(--danger);
}

.field-error {
  color: var(--danger);
  font-size: 0.8125rem;
}

.choices {
  display: grid;
  gap: 6px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.choices legend {
  margin-bottom: 6px;
  padding: 0;
}

.choice {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 8px 16px;
  border-radius: var(--radius-small);
  background: var(--surface);
  cursor: pointer;
}

.choice:has(:checked) {
  background: var(--accent-surface);
}

.choice input {
  flex: none;
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--accent-text);
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
