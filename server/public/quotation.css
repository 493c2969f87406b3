/* A quotation: templates/private/quotation.hbs. */
.offer {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

.offer .split {
  row-gap: 4px;
}

.state {
  justify-items: center;
  padding-top: 24px;
  text-align: center;
}

.state + .offer {
  margin-top: 12px;
}

.state .icon-circle {
  width: 56px;
  height: 56px;
  font-size: 22px;
}

.state .icon-circle.warning {
  background: var(--warning-container);
  color: var(--warning);
}

.state form {
  width: 100%;
}

.card.note {
  border: 0;
  background: var(--primary-container);
  box-shadow: none;
}

.card.options {
  gap: 0;
  overflow: hidden;
  padding: 0;
}

.option,
.card > .row.stay {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px;
}

.option {
  cursor: pointer;
}

.option + .option {
  border-top: 1px solid var(--border);
}

.option:active {
  background: var(--surface-muted);
}

:is(.option, .stay) :is(img, .placeholder) {
  display: grid;
  flex: none;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: 12px;
  background: var(--primary-container);
  color: var(--primary);
  font-size: 20px;
  object-fit: cover;
}

.option-text {
  display: grid;
  flex: 1;
}

.option strong {
  color: var(--text-primary);
}

.option input {
  flex: none;
  width: 22px;
  min-height: 22px;
  margin-right: 4px;
  padding: 0;
  accent-color: var(--primary);
}

.option:only-child input {
  display: none;
}

.offer .facts {
  display: flex;
  flex-wrap: wrap;
  column-gap: 16px;
}

.amounts {
  display: grid;
  gap: 8px;
  font-size: 15px;
}

.amounts div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
}

.amounts dt {
  color: var(--text-secondary);
}

.amounts dd {
  white-space: nowrap;
}

.amounts .saving > * {
  color: var(--primary);
}

.amounts .total {
  padding-top: 8px;
  border-top: 1px solid var(--border);
  font:
    600 16px/24px Poppins,
    sans-serif;
}

.amounts .total dt {
  color: inherit;
}

.card.party {
  display: block;
}

.party summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 44px;
  list-style: none;
  cursor: pointer;
}

.party summary::-webkit-details-marker {
  display: none;
}

.party summary > span {
  display: grid;
}

.traveller {
  display: flex;
  align-items: end;
  gap: 8px;
  margin-top: 12px;
}

.traveller label {
  flex: 1;
}

.traveller .age {
  flex: 0 0 72px;
}

.party .field-error {
  margin-top: 4px;
}

/* The checked option selects its details and the button's amount, without a script. */
.offer:has([name='optionIndex'][value='0']:checked)
  [data-option]:not([data-option='0']),
.offer:has([name='optionIndex'][value='1']:checked)
  [data-option]:not([data-option='1']),
.offer:has([name='optionIndex'][value='2']:checked)
  [data-option]:not([data-option='2']),
.offer:has([name='optionIndex']:checked) .any-option {
  display: none;
}

/* An older browser shows the details of every option, and a button without an amount. */
@supports not selector(:has(*)) {
  .action-bar [data-option] {
    display: none;
  }
}
