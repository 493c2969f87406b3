/* The one-column layout of payments and notices: templates/layout.hbs. */
header {
  background: var(--header);
  border-radius: 0 0 28px 28px;
  padding: 16px 0 60px;
}

.brand,
main,
footer {
  max-width: 520px;
  margin-inline: auto;
  padding-inline: 20px;
}

main {
  display: grid;
  gap: 12px;
  margin-top: -44px;
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 16px;
  padding-block: 8px 24px;
  font-size: 14px;
}

footer a {
  padding: 10px 2px;
  color: var(--text-secondary);
}

.cover {
  width: 100%;
  aspect-ratio: 2;
  border-radius: 12px;
  object-fit: cover;
}

.card > .cover:first-child {
  width: calc(100% + 40px);
  margin: -20px -20px 4px;
  aspect-ratio: 2.6;
  border-radius: 15px 15px 0 0;
  object-position: center 60%;
}

.notice {
  justify-items: center;
  padding-block: 32px;
  text-align: center;
}

.notice h1 {
  text-wrap: balance;
}

.notice .button {
  margin-top: 8px;
}

.symbol {
  display: grid;
  place-items: center;
  width: 88px;
  height: 88px;
  border-radius: 50%;
}

.symbol::before {
  content: '';
  width: 44px;
  height: 44px;
  background: currentColor;
  mask: url('icons/alert.svg') center / contain;
}

.symbol.success::before {
  mask-image: url('icons/checkmark.svg');
}
