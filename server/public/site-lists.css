/* The website's lists: rows, facts, marked lists and the itinerary. */
.card.rows {
  gap: 0;
  padding: 0;
}

.row {
  position: relative;
  display: flex;
  align-items: center;
  gap: 14px;
}

.row > div {
  flex: 1;
  font-size: 14px;
  line-height: 20px;
}

.row > .icon {
  color: var(--text-secondary);
}

.card > .row {
  padding: 16px;
}

.card > .row + .row {
  border-top: 1px solid var(--border);
}

.features {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(260px, 100%), 1fr));
  gap: 16px 32px;
}

.features .row {
  align-items: start;
}

.facts,
.marked-list {
  display: grid;
  gap: 8px;
}

.facts {
  font-size: 14px;
}

.facts li,
.with-icon {
  display: flex;
  align-items: center;
  gap: 8px;
}

:is(.facts, .with-icon) .icon {
  color: var(--primary);
}

.marked-list li {
  display: grid;
  grid-template-columns: 18px 1fr;
  gap: 8px;
}

.marked-list li::before {
  content: '•';
  color: var(--primary);
  text-align: center;
}

.marked-list.included li::before {
  content: '✓';
}

.marked-list.excluded li::before {
  content: '✕';
  color: var(--error);
}

.itinerary li {
  position: relative;
  display: flex;
  gap: 12px;
}

.itinerary li:not(:last-child) {
  padding-bottom: 20px;
}

.itinerary li:not(:last-child)::before {
  content: '';
  position: absolute;
  inset: 36px auto 4px 15px;
  border-left: 2px solid var(--border);
}

.itinerary .day-number {
  width: 32px;
  height: 32px;
  font:
    600 14px Poppins,
    sans-serif;
}

.itinerary div {
  flex: 1;
  padding-top: 5px;
  font-size: clamp(14px, 1.6vw, 16px);
  line-height: 1.5;
}

.itinerary img {
  flex: none;
  width: clamp(64px, 18vw, 168px);
  height: clamp(64px, 18vw, 104px);
  border-radius: 12px;
  object-fit: cover;
}
