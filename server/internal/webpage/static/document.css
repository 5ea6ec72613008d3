.document-number {
  font-weight: 400;
  white-space: nowrap;
}

.logo.document-logo {
  max-width: 28%;
  max-height: 4rem;
}

.document-facts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(8rem, 40%), 1fr));
  gap: 1rem;
  padding-top: 1rem;
  border-top: 1px solid var(--border);
}

.document-totals {
  padding-top: 0.75rem;
  border-top: 1px solid var(--border);
}

.document-amount {
  display: flex;
  gap: 1rem;
}

@container (width < 16rem) {
  .document-amount {
    flex-wrap: wrap;
    gap: 0 0.5rem;
  }

  .document-amount dt {
    flex-basis: auto;
  }
}

.document-amount dt {
  color: var(--text-muted);
}

.document-amount.emphasised,
.document-amount.emphasised dt {
  color: var(--text);
  font-weight: 700;
}

.document-decline summary {
  padding-block: 0.8125rem;
  color: var(--primary);
  font-weight: 600;
  cursor: pointer;
}

.document-signature {
  width: 100%;
  max-width: 18rem;
  border-bottom: 1px solid var(--border);
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 4;
}
