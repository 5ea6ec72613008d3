button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.button,
::file-selector-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  min-height: 3rem;
  padding: 0.5rem 20px;
  border: 1px solid transparent;
  border-radius: 0.875rem;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button.grow {
  flex-basis: 7rem;
}

.button.secondary,
::file-selector-button {
  background: var(--info-surface);
  color: var(--info);
}

.button.danger {
  background: var(--danger-surface);
  color: var(--danger);
}

.button.plain {
  padding-inline: 0.75rem;
  background: none;
  color: var(--primary);
}

.button:hover {
  filter: brightness(0.95);
}

.button:active {
  filter: brightness(0.85);
}

.button:disabled,
.button[aria-disabled='true'] {
  opacity: 0.6;
  cursor: default;
}

::file-selector-button {
  margin-inline-end: 0.75rem;
}

@container (width < 20rem) {
  ::file-selector-button {
    display: block;
    margin-block-end: 0.375rem;
  }
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 0.375rem;
}

.field > label,
legend {
  padding: 0;
  font-size: 0.875rem;
  font-weight: 600;
}

.field label .muted {
  font-weight: 400;
}

.input {
  width: 100%;
  min-height: 3rem;
  padding: 0.625rem 0.75rem;
  border: 1px solid var(--input-border);
  border-radius: 0.75rem;
  background: var(--card);
}

.input:focus-visible {
  outline-offset: -1px;
}

.input:disabled {
  border-color: var(--border);
  background: var(--background);
  color: var(--text-muted);
  opacity: 1;
}

.input[aria-invalid='true'] {
  outline: 2px solid var(--danger);
  outline-offset: -1px;
}

textarea.input {
  resize: vertical;
}

.select {
  position: relative;
}

.select select {
  padding-inline-end: 2.5rem;
  text-overflow: ellipsis;
  appearance: none;
}

.select .icon {
  position: absolute;
  top: 50%;
  right: 0.75rem;
  color: var(--text-muted);
  transform: translateY(-50%) rotate(90deg);
  pointer-events: none;
}

.field-error {
  display: flex;
  gap: 0.375rem;
  color: var(--danger);
  font-size: 0.875rem;
}

.choice {
  display: flex;
  gap: 0.75rem;
  min-height: 3rem;
  padding-block: 0.5rem;
  cursor: pointer;
}

.choice input {
  flex: none;
  width: 1.5rem;
  height: 1.5rem;
  margin: 0;
  accent-color: var(--primary);
}

.choice .muted {
  display: block;
}
