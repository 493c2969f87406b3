/* The website's cards and their grids. */
.card-grid {
  display: grid;
  grid-template-columns: repeat(
    auto-fill,
    minmax(min(var(--card-width, 290px), 100%), 1fr)
  );
  gap: clamp(12px, 2vw, 24px);
}

.card-grid.narrow-cards {
  --card-width: 220px;
}

.card-row {
  display: flex;
  flex-wrap: wrap;
  gap: clamp(12px, 2vw, 24px);
}

.card-row:not(:has(.card)) {
  display: none;
}

.card-row > .card {
  flex: 1 1 260px;
  align-content: start;
}

/* Stretches one link over its positioned ancestor, which is a card, tile or row. */
.card-link {
  color: inherit;
  text-decoration: none;
  outline: none;
}

.card-link::after {
  content: '';
  position: absolute;
  inset: 0;
  border-radius: 16px;
}

.card-link:focus-visible::after {
  outline: 3px solid var(--primary);
  outline-offset: -3px;
}

.card-link:hover {
  text-decoration: underline;
}

.card-link:active::after {
  background: rgb(127 127 127 / 15%);
}

.card.image-card {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 0;
  overflow: hidden;
  padding: 0;
}

.card-image {
  position: relative;
  display: grid;
  place-items: center;
  aspect-ratio: 3 / 2;
  background: var(--primary-container);
  color: var(--primary);
  font-size: 36px;
}

.card-image img,
.tiles img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.card-image .badge {
  position: absolute;
  top: 12px;
  left: 12px;
}

.card-text {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 4px;
  padding: 16px;
}

.card-text h3,
.tiles h3 {
  font-size: clamp(16px, 4.6vw, 19px);
  line-height: 24px;
}

.card-end {
  margin-top: auto;
  padding-top: 8px;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(130px, 20%), 1fr));
  gap: clamp(12px, 2vw, 24px);
}

.tiles li {
  position: relative;
  isolation: isolate;
  display: grid;
  align-content: end;
  min-height: clamp(132px, 18vw, 220px);
  overflow: hidden;
  padding: clamp(12px, 2vw, 20px);
  border-radius: 16px;
  background: var(--header);
  color: var(--on-header);
  font-size: 14px;
  line-height: 20px;
}

.tiles img {
  z-index: -2;
}

.tiles li::before {
  content: '';
  position: absolute;
  inset: 0;
  z-index: -1;
  background: linear-gradient(transparent 25%, rgb(4 20 16 / 85%));
}

.card.review {
  grid-template-rows: auto 1fr auto;
}

.departures {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(130px, 30%), 1fr));
  gap: 12px;
}

.departures .card {
  gap: 2px;
  padding: 12px;
}

.departures .badge {
  margin-top: 6px;
}

.stays {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(110px, 22%), 1fr));
  gap: 12px;
}

.stays li {
  display: grid;
  align-content: start;
  gap: 2px;
}

.stays .card-image {
  overflow: hidden;
  margin-bottom: 4px;
  border-radius: 12px;
}

.tier-prices {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(240px, 100%), 1fr));
  gap: 6px 32px;
  margin: 0;
  padding-top: 12px;
  border-top: 1px solid var(--border);
  font-size: 14px;
  line-height: 20px;
}

.tier-prices div {
  display: flex;
  justify-content: space-between;
  gap: 12px;
}

.tier-prices dt {
  color: var(--text-secondary);
}

.tier-prices dd {
  margin: 0;
  white-space: nowrap;
}

.gallery {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: clamp(8px, 1vw, 12px);
}

.gallery img {
  display: block;
  width: 100%;
  aspect-ratio: 3 / 2;
  border-radius: 12px;
  object-fit: cover;
}

.card.empty-state {
  justify-items: center;
  padding-block: 40px;
  text-align: center;
}

.empty-state .icon-circle {
  width: 80px;
  height: 80px;
  font-size: 30px;
}

.empty-state .buttons {
  justify-content: center;
}

.app-promotion {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px 20px;
  padding: clamp(20px, 3vw, 36px);
  border-radius: 16px;
  background: var(--primary-container);
}

.app-promotion img {
  width: 64px;
  height: 64px;
}

.app-promotion > div {
  flex: 10 1 260px;
}

.app-promotion > .buttons {
  flex: 1 1 auto;
}

.app-promotion .button {
  flex: 1 1 auto;
}

@media (max-width: 639.9px) {
  .card-grid.scrolling {
    grid-auto-columns: var(--card-width, 84%);
    grid-auto-flow: column;
    grid-template-columns: none;
    margin-inline: calc(-1 * var(--gutter));
    padding: 0 var(--gutter) 8px;
    overflow-x: auto;
    scroll-padding-inline: var(--gutter);
    scroll-snap-type: x proximity;
  }

  .card-grid.scrolling:has(> :only-child) {
    grid-auto-columns: 100%;
  }

  .card-grid.scrolling > li {
    scroll-snap-align: start;
  }
}

@media (hover: hover) and (prefers-reduced-motion: no-preference) {
  .card-image {
    overflow: hidden;
  }

  :is(.card-image, .tiles) img {
    transition: scale 0.4s ease-out;
  }

  li:has(.card-link:hover) img {
    scale: 1.04;
  }
}
