/* The website's text styles and controls. */
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.multiline {
  white-space: pre-line;
}

.lead {
  color: var(--text-secondary);
  font-size: clamp(16px, 1.6vw, 18px);
  line-height: 1.6;
}

.split {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 12px;
}

.text-link {
  display: flex;
  align-items: center;
  gap: 4px;
  width: fit-content;
  min-height: 44px;
  color: var(--primary);
  font:
    600 15px Poppins,
    sans-serif;
  text-decoration: none;
  cursor: pointer;
}

details[open] > summary .icon {
  rotate: 180deg;
}

.store-links {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 12px;
  margin-bottom: -12px;
  border-top: 1px solid var(--border);
}

.store-links .text-link {
  font-size: 14px;
}

.badge {
  width: fit-content;
  padding: 2px 10px;
  border-radius: 8px;
  font:
    600 12px/22px Poppins,
    sans-serif;
}

.badge:not(.success, .warning, .error, .deal) {
  background: var(--surface-muted);
  color: var(--text-secondary);
}

.badge.deal {
  background: var(--deal);
  color: var(--on-deal);
}

.price {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 6px;
  color: var(--text-secondary);
  font-size: 14px;
}

.price strong {
  color: var(--text-primary);
  font-size: 22px;
  line-height: 1.3;
}

aside .price strong {
  font-size: 32px;
}

.rating {
  color: var(--text-primary);
}

.stars {
  color: #d97706;
  letter-spacing: 2px;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.buttons:not(:has(.button)) {
  display: none;
}

.buttons.centered {
  justify-content: center;
}

.buttons .button {
  width: auto;
  padding-inline: 20px;
}

aside .buttons .button {
  width: 100%;
}

.button:hover {
  filter: brightness(0.95);
}

.button.square,
.search-form .button {
  flex: none;
  width: 52px;
  padding: 0;
  font-size: 20px;
}

.search-form {
  display: flex;
  gap: 8px;
}

.search-form input {
  min-width: 0;
  border-radius: 14px;
}

.search-form input::placeholder {
  color: var(--text-secondary);
}

.enquiry-form {
  grid-template-columns: repeat(auto-fit, minmax(min(260px, 100%), 1fr));
  scroll-margin-top: 16px;
}

.enquiry-form .full-width {
  grid-column: 1 / -1;
}

.field {
  display: grid;
  align-content: start;
  gap: 12px;
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 24px;
}

.toolbar .search-form {
  flex: 1 1 320px;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.chips a {
  padding: 11px 16px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
  color: var(--text-primary);
  font:
    600 14px/20px Poppins,
    sans-serif;
  text-decoration: none;
}

.chips a[aria-current] {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

.icon-circle,
.day-number {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--primary-container);
  color: var(--primary);
}
