button,
.button {
  display: grid;
  place-content: center;
  min-height: 48px;
  padding: 4px 16px;
  border: 1px solid var(--red);
  border-radius: 8px;
  background: var(--red);
  color: var(--card);
  font: inherit;
  font-size: 0.875rem;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  text-transform: uppercase;
  cursor: pointer;
}
.outlined {
  background: var(--card);
  color: var(--red);
}
:is(button, .button):is(:active, :disabled) {
  opacity: 0.55;
}
.apart {
  justify-self: start;
}
.actions {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(7rem, 1fr));
  gap: 8px;
}
summary {
  padding: 12px 0;
  font-weight: 600;
  cursor: pointer;
}

.field {
  display: grid;
  align-content: start;
  gap: 4px;
}
.field label,
legend {
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 500;
}
.field :is(input, select, textarea) {
  width: 100%;
  min-height: 48px;
  padding: 10px 12px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--card);
  color: inherit;
  font: inherit;
  font-size: 1rem;
}
.field [aria-invalid] {
  outline: 2px solid var(--red);
}
.problem {
  color: var(--red);
}
fieldset {
  padding: 0;
  border: 0;
}
legend {
  padding: 0 0 4px;
}
.choice {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 4px 12px;
  border: 1px solid var(--divider);
  border-radius: 8px;
  background: var(--card);
  accent-color: var(--red);
  cursor: pointer;
}
.choice input {
  flex: none;
}
.choice:has(:checked) {
  border-color: var(--red);
  background: var(--tint);
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(7.5rem, 1fr));
  align-items: end;
  gap: 12px;
}
.columns.wide {
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 18rem), 1fr));
  align-items: start;
}
.item {
  display: grid;
  grid-template-columns: 1fr 1.3fr 48px;
  align-items: end;
  gap: 8px;
  padding: 12px;
  border-radius: 10px;
  background: var(--page);
}
.item > :first-child {
  grid-column: 1 / -1;
}

.star input {
  display: block;
  width: 44px;
  height: 44px;
  appearance: none;
  cursor: pointer;
}
.star input::before {
  content: '☆';
  color: var(--red);
  font-size: 36px;
  line-height: 44px;
}
.star:has(:checked, ~ .star :checked) input::before {
  content: '★';
}

dialog {
  width: 440px;
  margin: auto;
  padding: 20px;
  border: 0;
  border-top: 6px solid var(--brand);
  border-radius: 16px;
  color: inherit;
}
dialog::backdrop {
  background: #00000080;
}

.actions button {
  padding-inline: 4px;
}
.wrap:has(> .star) {
  gap: 0;
}
