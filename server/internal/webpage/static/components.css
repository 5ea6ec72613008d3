.tone-info {
  background: var(--info-surface);
  color: var(--info);
}

.tone-warning {
  background: var(--warning-surface);
  color: var(--warning);
}

.tone-success {
  background: var(--success-surface);
  color: var(--success);
}

.tone-danger {
  background: var(--danger-surface);
  color: var(--danger);
}

.tone-neutral {
  background: var(--neutral-surface);
  color: var(--neutral);
}

.chip {
  display: inline-flex;
  align-items: center;
  gap: 0.25rem;
  padding: 0.1875rem 0.625rem;
  border-radius: 1rem;
  font-size: 0.8125rem;
  font-weight: 600;
}

.notice {
  display: flex;
  gap: 0.625rem;
  padding: 0.75rem 1rem;
  border-radius: 0.75rem;
  font-weight: 500;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.75rem;
  height: 2.75rem;
  border-radius: 50%;
  font-weight: 600;
}

.avatar.large {
  width: 5rem;
  height: 5rem;
  margin-inline: auto;
  font-size: 2rem;
}

/* Logos are designed for paper, so they keep a white background in the dark theme. */
.logo {
  max-width: 12rem;
  max-height: 5rem;
  padding: 0.5rem;
  border: 1px solid var(--border);
  border-radius: 0.75rem;
  background: var(--paper);
}

.list {
  margin-block: -0.75rem;
  padding: 0;
  list-style: none;
}

.list > li + li {
  border-top: 1px solid var(--border);
}

.list-item {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 3rem;
  padding-block: 0.75rem;
  color: inherit;
  text-decoration: none;
}

a.list-item:hover strong {
  color: var(--primary);
}

.list-item > .icon {
  color: var(--text-muted);
}

.grow {
  flex: 1;
  min-width: 0;
}

.numeric {
  font-variant-numeric: tabular-nums;
  text-align: end;
  white-space: nowrap;
}

@container (width < 16rem) {
  .list-item .avatar:not(.tone-success) {
    display: none;
  }

  .list-item:has(> .numeric) {
    flex-direction: column;
    align-items: start;
    gap: 0;
  }

  .notice {
    flex-direction: column;
    padding: 12px;
  }
}

progress {
  width: 100%;
  height: 0.5rem;
  overflow: hidden;
  border: 0;
  border-radius: 0.25rem;
  background: var(--neutral-surface);
  appearance: none;
}

::-webkit-progress-bar {
  background: var(--neutral-surface);
}

::-webkit-progress-value {
  background: var(--primary);
}

::-moz-progress-bar {
  background: var(--primary);
}
