.document {
  gap: 24px;
}

.document section {
  display: grid;
  gap: 8px;
}

.document ul {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}

.document li::marker {
  color: var(--primary);
}

.document table {
  width: 100%;
  border-collapse: collapse;
}

.document th {
  color: var(--text-secondary);
  font-size: 14px;
  font-weight: normal;
}

.document :is(th, td) {
  padding-block: 8px;
  border-bottom: 1px solid var(--border);
  text-align: left;
}

.document :is(th, td):last-child {
  text-align: right;
}

.document a[href^='tel:'] {
  white-space: nowrap;
}
