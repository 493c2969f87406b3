/* templates/private/booking.hbs */
.totals {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.totals p:not(.badge) {
  display: grid;
  align-self: end;
}

.totals p + p {
  text-align: right;
}

.totals strong {
  font-size: 22px;
  line-height: 30px;
  white-space: nowrap;
}

.totals .paid,
.row-icon {
  color: var(--primary);
}

.part:not([open]) {
  margin-block: -4px -8px;
}

.part summary {
  margin-inline: auto;
}

.part form {
  display: grid;
  gap: 12px;
}

.card > .row {
  padding-block: 12px;
}

.row strong,
.banner strong,
.app-card strong {
  font-size: 15px;
}

.row-icon {
  display: flex;
  font-size: 18px;
}

.row-link {
  color: inherit;
  text-decoration: none;
}

.row-link::after {
  content: '';
  position: absolute;
  inset: 0;
  border-radius: 16px;
}

.row-link:active::after {
  background: rgb(127 127 127 / 15%);
}

.app-card {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 16px;
  border-radius: 16px;
  background: var(--primary-container);
  color: var(--text-primary);
  font-size: 14px;
  line-height: 20px;
  text-decoration: none;
}

:is(.app-card, a.icon-circle):active {
  opacity: 0.8;
}

.app-card img {
  width: 44px;
  height: 44px;
  border-radius: 12px;
  background: var(--header);
}

.app-card span {
  display: grid;
  flex: 1;
}

.store-links {
  justify-content: center;
  border: 0;
}

.statement {
  gap: 8px;
  font-size: 14px;
  line-height: 20px;
}

.line {
  display: flex;
  justify-content: space-between;
  gap: 16px;
}

.line > :last-child {
  white-space: nowrap;
}

.line.total {
  padding-block: 10px 6px;
  border-top: 1px solid var(--border);
}

.line.total:first-child {
  padding-top: 0;
  border: 0;
}

.line strong {
  font-size: 15px;
}
