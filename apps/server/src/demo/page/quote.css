.comparison {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 21rem), 1fr));
  align-items: start;
  gap: 16px;
}
.comparison details {
  margin-top: -8px;
}
.price {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
}
.price strong {
  font-size: 1.5rem;
}
.panel {
  gap: 8px;
  padding: 12px;
  border-radius: 10px;
  background: var(--page);
}
.note {
  padding-left: 12px;
  border-left: 3px solid var(--divider);
}
.vehicle {
  padding: 12px;
  border-radius: 10px;
  background: linear-gradient(100deg, var(--page), var(--vehicle));
  font-weight: 700;
}

table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
}
th,
td {
  padding: 8px 0;
  border-top: 1px solid var(--divider);
  vertical-align: top;
}
th {
  font-weight: 500;
  text-align: left;
}
th small {
  display: block;
}
td {
  padding-left: 8px;
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}
tfoot :is(th, td) {
  font-size: 1.0625rem;
  font-weight: 700;
}

.chip {
  display: inline-block;
  padding: 3px 9px;
  border-radius: 7px;
  color: var(--card);
  font-size: 0.75rem;
  font-weight: 500;
}
.chip.plain {
  background: var(--edge);
  color: var(--text);
}
.chip.amber {
  background: var(--amber);
  color: var(--text);
}
.chip.green {
  background: var(--green);
}
.chip.blue {
  background: var(--blue);
}
.chip.orange {
  background: var(--orange);
}
.chip.grey {
  background: var(--grey);
}
.chip.red {
  background: var(--red);
}
