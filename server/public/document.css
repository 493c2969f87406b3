/* Policies and tables. */
.document,
.document-form {
  width: 100%;
  max-width: 760px;
  padding: clamp(20px, 4vw, 40px);
}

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

table {
  width: 100%;
  border-collapse: collapse;
}

th {
  color: var(--text-secondary);
  font-size: 14px;
  font-weight: normal;
}

:is(th, td) {
  padding-block: 8px;
  border-bottom: 1px solid var(--border);
  text-align: left;
}

:is(th, td):last-child {
  text-align: right;
}

.document a[href^='tel:'] {
  white-space: nowrap;
}
