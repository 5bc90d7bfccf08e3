/* The gift grid. A card's data-reservation attribute is "none", "other" or "own". */

.gift-summary {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.gift-filter {
  gap: 8px;
  border-radius: var(--radius-pill);
  font-size: 0.875rem;
  font-weight: 500;
}

.gifts {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(8.5rem, 100%), 1fr));
  gap: 16px 12px;
  margin: 0;
  padding: 0;
  list-style: none;
}

.gift,
.gift-text {
  display: flex;
  flex-direction: column;
  min-width: 0;
}

/* The title is first in the document, so that heading navigation reads the whole card. */
.gift-media,
.gift-store {
  order: -1;
}

.gift-media {
  position: relative;
}

.gift-photo {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  border-radius: var(--radius-small);
  background: var(--surface);
  object-fit: contain;
  transition: opacity 0.3s;
}

.gift-photo.cropped {
  object-fit: cover;
}

.gift-photo.placeholder {
  display: grid;
  place-items: center;
  background: var(--accent-surface);
  color: var(--accent-text);
  font-size: 2.5rem;
  font-weight: 700;
  text-transform: uppercase;
}

.gift-text {
  flex: 1;
  padding-block: 8px;
}

.gift-store {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.gift-title {
  display: -webkit-box;
  overflow: hidden;
  font-size: 0.9375rem;
  font-weight: 500;
  line-height: 1.3;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.gift-price {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 8px;
  margin-top: 2px;
  font-size: 1rem;
  font-weight: 700;
}

.gift-price .metadata {
  font-weight: 400;
}

.gift > .button {
  padding-inline: 8px;
}

.gift-badge {
  position: absolute;
  bottom: 8px;
  left: 8px;
  max-width: calc(100% - 16px);
  padding-inline: 8px;
  background: var(--background);
  line-height: 1.3;
}

.gift-link {
  position: absolute;
  top: 2px;
  right: 2px;
  display: grid;
  place-items: center;
  width: 48px;
  height: 48px;
  padding: 6px;
  border: 0;
  border-radius: 50%;
  background: var(--background) content-box;
  font-size: 1.125rem;
  cursor: pointer;
}

[data-reservation='other'] img {
  opacity: 0.55;
}

[data-reservation='own'] .gift-badge {
  background: var(--success);
  color: var(--background);
}

[data-reservation='none'] .gift-badge,
[data-reservation='own'] .gift-badge .icon:first-of-type,
[data-reservation='other'] .gift-badge .icon:last-of-type,
.gift:not([data-reservation='own']) .gift-link {
  display: none;
}

main:not(:has([data-reservation='other'])) .gift-filter,
main:has(#hide-reserved:checked) [data-reservation='other'] {
  display: none;
}

/* A card's photo and text, repeated inside a dialog. */
.gift-row {
  display: grid;
  grid-template-columns: 80px minmax(0, 1fr);
  align-items: center;
  gap: 12px;
}

.gift-row .gift-text {
  padding: 0;
}

@media (min-width: 560px) {
  .gifts {
    grid-template-columns: repeat(auto-fill, minmax(10.5rem, 1fr));
  }
}

@media (min-width: 960px) {
  .gifts {
    grid-template-columns: repeat(4, 1fr);
    gap: 24px;
  }

  .gift .gift-photo {
    aspect-ratio: 8 / 9;
  }
}
