/* The colours are those of src/theme/colors.ts. */
:root {
  color-scheme: light dark;
  --background: #fdf8ec;
  --accent-surface: #fcedbd;
  --text: #241712;
  --brand: #5a1020;
  --brand-fill: #741a2b;
  --on-brand-fill: #fff6e8;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #140b0b;
    --accent-surface: #3a2a12;
    --text: #f8efe8;
    --brand: #ffb4b6;
    --brand-fill: #6a1f2d;
    --on-brand-fill: #fff0ea;
  }
}

body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 1rem 1rem 3rem;
  background: var(--background);
  color: var(--text);
  font-family: system-ui, sans-serif;
  font-size: 1.125rem;
  line-height: 1.55;
  overflow-wrap: break-word;
}

header,
.card {
  padding: 1.25rem;
  border-radius: 1.5rem;
}

header {
  margin-bottom: 1rem;
  background: var(--brand-fill);
  color: var(--on-brand-fill);
}

header > * {
  margin: 0.25rem 0;
}

.card {
  background: var(--accent-surface);
}

.card > :first-child {
  margin-top: 0;
}

.card > :last-child {
  margin-bottom: 0;
}

h1 {
  font-size: 1.875rem;
  line-height: 1.2;
}

h2 {
  margin: 2rem 0 0.5rem;
  color: var(--brand);
  font-size: 1.375rem;
  line-height: 1.25;
}

ol,
ul {
  padding-left: 1.5rem;
}

li + li {
  margin-top: 0.5rem;
}

a {
  color: var(--brand);
  font-weight: 600;
}

.button {
  display: block;
  padding: 0.875rem 1.25rem;
  border-radius: 2rem;
  background: var(--brand-fill);
  color: var(--on-brand-fill);
  text-align: center;
  text-decoration: none;
}
