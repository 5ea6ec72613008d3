*,
*::before,
*::after {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.375 system-ui,
    -apple-system,
    'Segoe UI',
    Roboto,
    Inter,
    sans-serif;
  overflow-wrap: break-word;
  -webkit-text-size-adjust: 100%;
}

h1,
h2,
h3,
p,
ul,
ol,
dl,
dd {
  margin: 0;
}

h1 {
  font-size: min(1.75rem, 11vw);
  line-height: 1.2;
  letter-spacing: -0.01em;
}

h2 {
  font-size: 1.0625rem;
  font-weight: 600;
}

h3 {
  font-size: 1rem;
  font-weight: 600;
}

strong {
  font-weight: 600;
}

a {
  color: var(--primary);
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: currentColor;
}

.muted {
  color: var(--text-muted);
  font-size: 0.875rem;
}

.display {
  font-size: min(2.125rem, 12vw);
  font-weight: 700;
  line-height: 1.235;
}

.multiline {
  white-space: pre-line;
}

.centered {
  text-align: center;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

/* Gutters are in pixels: growing with the text would leave less room for it. */
.container {
  width: 100%;
  max-width: 62rem;
  margin-inline: auto;
  padding-inline: 16px;
}

.container.medium {
  max-width: 44rem;
}

.container.narrow {
  max-width: 29rem;
}

/* A container, so that a query in rem detects text that is large for the screen. */
main {
  container-type: inline-size;
  padding-block: 1rem 3rem;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 1rem;
  align-content: start;
}

.stack.tight {
  gap: 0.25rem;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem 0.75rem;
}

.row.spread {
  justify-content: space-between;
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 14rem), 1fr));
  gap: 1rem;
  align-items: start;
}

.header {
  background: var(--header);
  color: var(--on-header);
}

.header :focus-visible {
  outline-color: var(--on-header);
}

.header a {
  color: inherit;
  text-decoration: none;
}

.header .muted {
  color: var(--on-header-muted);
}

.heading {
  padding-block: 1.25rem;
}

.brand {
  display: inline-flex;
  align-items: center;
  gap: 0.5rem;
  min-height: 3rem;
  font-size: 1.0625rem;
  font-weight: 700;
}

.brand .icon {
  font-size: 1.375rem;
}

.card {
  padding: 16px;
  border-radius: 1rem;
  background: var(--card);
  box-shadow: var(--shadow);
}

@media (min-width: 48rem) {
  main {
    padding-top: 1.5rem;
  }

  .card {
    padding: 1.5rem;
  }
}

@media print {
  .header {
    background: none;
    color: inherit;
  }

  .button {
    display: none;
  }
}
