.account,
.actions {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-width: 0;
}

.account .metadata {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.account .button,
.report .button {
  flex: none;
}

.tabs {
  display: flex;
  gap: 24px;
  border-bottom: 1px solid var(--border);
}

.tabs a {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  color: var(--text-secondary);
  font-weight: 600;
  text-decoration: none;
}

.tabs [aria-current] {
  color: var(--text);
  box-shadow: 0 2px var(--accent);
}

.user-text {
  white-space: pre-line;
}

.case,
.decision {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
}

.case {
  gap: 20px 32px;
}

.case .badge,
.decision .badge {
  margin-bottom: 6px;
}

.gift-list {
  display: grid;
  gap: 12px;
  /* Cuts through a row, which shows that the list scrolls. */
  max-height: 304px;
  overflow-y: auto;
  margin: -8px 0 0;
  padding: 0;
}

.gift-list li {
  display: grid;
  grid-template-columns: 56px minmax(0, 1fr);
  align-items: center;
  gap: 12px;
}

.thumbnail {
  display: block;
  width: 56px;
  height: 56px;
  border-radius: var(--radius-small);
  background: var(--surface);
  object-fit: contain;
}

.report {
  display: flex;
  align-items: start;
  justify-content: space-between;
  gap: 12px;
  padding: 16px;
  border-radius: var(--radius-small);
  background: var(--surface);
}

.report > div {
  display: grid;
  gap: 4px;
}

.report h3 {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--accent-text);
  font-size: inherit;
  font-weight: 600;
}

.decision {
  gap: 8px 32px;
  padding-bottom: 16px;
  border-bottom: 1px solid var(--border);
}

.decision h2 {
  font-size: 1rem;
}

.next-page {
  justify-self: center;
}

/* A popover is not modal: a click on its backdrop would press the button behind it. */
body:has(:popover-open) {
  pointer-events: none;
}

:popover-open {
  pointer-events: auto;
}

@media (max-width: 479px) {
  .account .metadata {
    display: none;
  }
}

@media (min-width: 860px) {
  .case {
    grid-template-columns: minmax(0, 1fr) 420px;
    padding: 24px;
  }

  .decision {
    grid-template-columns: minmax(0, 1fr) minmax(0, 1fr) 200px;
  }
}
