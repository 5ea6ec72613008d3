.top-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 1.5rem;
  padding-top: 0.5rem;
}

.top-bar + .heading {
  padding-top: 0.5rem;
}

.sign-out,
.back-link {
  display: inline-flex;
  align-items: center;
  gap: 0.375rem;
  min-height: 3rem;
  padding: 0;
  border: 0;
  background: none;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.sign-out {
  font-size: 0.875rem;
}

.back-link {
  justify-self: start;
  margin-block: -0.75rem;
}

.tabs {
  display: flex;
}

.tabs a,
.tab-icon {
  display: flex;
  align-items: center;
  justify-content: center;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 1rem;
  align-items: start;
}

.single-column {
  max-width: 40rem;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}

.save-bar {
  position: sticky;
  bottom: 0;
  margin-block: -0.75rem;
  padding-block: 0.75rem;
  background: var(--background);
}

@container (width < 16rem) {
  .save-bar {
    position: static;
  }
}

html:has(.save-bar) {
  scroll-padding-bottom: 9rem;
}

.copy-row {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}

.copy-row .input {
  flex: 99 1 20rem;
  min-width: 0;
}

.copy-row .button {
  flex: 1 0 auto;
}

.list-text {
  flex: 1 1 7rem;
}

.list.separated {
  margin-top: 0.25rem;
  border-top: 1px solid var(--border);
}

.statistics {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(4.75rem, 1fr));
  gap: 0.5rem;
}

.statistics > div {
  display: flex;
  flex-direction: column-reverse;
  justify-content: flex-end;
  padding: 0.75rem 0.625rem;
  border-radius: 0.75rem;
}

.statistics dt {
  font-size: 0.875rem;
}

.statistics dd {
  font-size: clamp(1rem, 5vw, 1.75rem);
  font-weight: 700;
}

.mapping-row {
  align-items: center;
  gap: 0.5rem 1rem;
  padding-block: 0.75rem;
}

.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.line-number {
  flex: none;
  align-self: start;
}

summary {
  padding-block: 0.75rem;
  color: var(--primary);
  font-weight: 600;
  cursor: pointer;
}

details.card {
  padding-block: 0.25rem;
}

details.card[open] {
  padding-bottom: 1rem;
}

details > .list {
  margin-block: -0.5rem 0;
}

@media (max-width: 47.99rem) {
  .desktop-only {
    display: none;
  }

  .actions > * {
    flex: 1 1 auto;
  }

  body:has(.tabs) {
    --tab-bar-height: 64px;
    padding-bottom: var(--tab-bar-height);
  }

  .save-bar {
    bottom: var(--tab-bar-height);
  }

  /* Sized in pixels, as the app's tab bar is: five labels cannot grow and still fit. */
  .tabs {
    position: fixed;
    z-index: 1;
    inset: auto 0 0;
    height: var(--tab-bar-height);
    border-top: 1px solid var(--border);
    background: var(--card);
    color: var(--text-muted);
  }

  .tabs a {
    flex: 1;
    flex-direction: column;
    gap: 2px;
    font-size: 13px;
    font-weight: 500;
  }

  .tabs a:focus-visible {
    outline-color: var(--primary);
    outline-offset: -2px;
  }

  .tab-icon {
    width: 56px;
    height: 30px;
    border-radius: 15px;
    font-size: 18px;
  }

  .tabs [aria-current] {
    color: var(--primary);
    font-weight: 700;
  }

  .tabs [aria-current] .tab-icon {
    background: var(--info-surface);
  }
}

@media (min-width: 48rem) {
  .phone-only {
    display: none;
  }

  .top-bar + .heading {
    padding-block: 1.25rem 1.5rem;
  }

  .tabs {
    flex: 1;
    gap: 0.125rem;
  }

  .tabs a {
    gap: 0.375rem;
    min-height: 2.75rem;
    padding-inline: 0.75rem;
    border-radius: 0.75rem;
    font-size: 0.9375rem;
    font-weight: 500;
  }

  .tabs a:hover,
  .tabs [aria-current] {
    background: var(--header-surface);
  }

  .tabs [aria-current] {
    font-weight: 700;
  }

  .columns {
    grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  }
}
