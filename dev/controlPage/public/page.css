:root {
  --background: #211d1d;
  --surface: #2b2727;
  --control: #393535;
  --text: #f8f8f8;
  --text-secondary: #adadad;
  --accent: #ffb267;
  color-scheme: dark;
}

body {
  max-width: 1160px;
  margin: 0 auto;
  padding: 24px 16px 48px;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.45 system-ui,
    sans-serif;
}

header,
.bridge,
form {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 16px;
}

main {
  display: grid;
  gap: 0 24px;
}

@media (min-width: 900px) {
  main {
    grid-template-columns: 360px 1fr;
  }
}

h1 {
  margin: 0;
  font-size: 26px;
}

h2 {
  margin: 28px 0 10px;
  font-size: 17px;
}

p {
  margin: 0;
}

code {
  color: var(--accent);
  font:
    14px ui-monospace,
    monospace;
  user-select: all;
}

.secondary,
.note {
  color: var(--text-secondary);
  font-size: 13px;
  font-weight: normal;
}

.note {
  margin: 8px 16px 0;
}

.card {
  margin: 0;
  padding: 4px 16px;
  border-radius: 16px;
  background: var(--surface);
  list-style: none;
  overflow-wrap: anywhere;
}

.card > li {
  padding: 12px 0;
}

.card > li + li {
  border-top: 1px solid var(--control);
}

.bridge strong {
  margin-right: 6px;
}

.sign-in-code {
  font-size: 28px;
  letter-spacing: 3px;
}

.mail-text {
  margin-top: 8px;
  white-space: pre-wrap;
}

button,
summary {
  cursor: pointer;
}

button {
  min-height: 36px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 13px;
}

button:disabled {
  cursor: default;
  opacity: 0.4;
}

.button {
  padding: 8px 16px;
  border-radius: 32px;
  background: var(--control);
}

.primary {
  background: var(--accent);
  color: var(--background);
  font-weight: 600;
  text-decoration: none;
}

[role='switch'] {
  display: flex;
  align-items: center;
  gap: 8px;
}

[role='switch']::before {
  content: '';
  width: 34px;
  height: 20px;
  border-radius: 10px;
  background: radial-gradient(circle at 10px, var(--text-secondary) 7px, var(--control) 8px);
}

[role='switch'][aria-checked='true']::before {
  background: radial-gradient(circle at 24px, var(--background) 7px, var(--accent) 8px);
}
