@import '../fonts.css';

:root {
  --background: light-dark(#e9eef1, #061215);
  --surface: light-dark(#ffffff, #0f1f23);
  --surface-muted: light-dark(#ecf1f4, #16292e);
  --text: light-dark(#0e1b22, #e9f3f3);
  --text-secondary: light-dark(#566873, #96abb0);
  --primary: light-dark(#077a76, #2cd3cb);
  --on-primary: light-dark(#ffffff, #04201f);
  color-scheme: light dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    13px/18px Figtree-Regular,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 32px;
  max-width: 1680px;
  margin: auto;
  padding: 24px 32px;
}

h1 {
  font: 24px/30px Figtree-Bold;
}

h2 {
  color: var(--text-secondary);
  font: 11px/16px Figtree-Bold;
  letter-spacing: 0.9px;
  text-transform: uppercase;
}

strong {
  font: 13px/18px Figtree-SemiBold;
}

p {
  color: var(--text-secondary);
  white-space: pre-line;
  overflow-wrap: anywhere;
}

ul {
  display: grid;
  gap: 10px;
  max-height: 240px;
  padding: 0;
  overflow-y: auto;
}

button,
input,
select,
textarea {
  min-height: 30px;
  padding: 5px 10px;
  border: 0;
  border-radius: 9px;
  background: var(--surface-muted);
  color: inherit;
  font: inherit;
}

textarea {
  resize: vertical;
}

button {
  flex-shrink: 0;
  font-family: Figtree-SemiBold;
  cursor: pointer;
}

button:hover:enabled {
  filter: brightness(0.95);
}

button:disabled {
  opacity: 0.5;
  cursor: default;
}

button[aria-pressed='true'] {
  background: var(--primary);
  color: var(--on-primary);
}

.phone {
  position: sticky;
  top: 24px;
  padding: 10px;
  border-radius: 56px;
  background: #1c2a30;
  box-shadow: 0 24px 60px rgb(6 18 21 / 25%);
}

.phone iframe {
  display: block;
  height: clamp(568px, 100vh - 68px, 844px);
  border: 0;
  border-radius: 46px;
}

.panel {
  flex: 1 1 360px;
}

.cards {
  margin-top: 16px;
  columns: 360px;
  column-gap: 12px;
}

.card {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--surface);
  break-inside: avoid;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.field {
  display: grid;
  gap: 4px;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.segments {
  display: flex;
  flex-wrap: wrap;
  padding: 2px;
  border-radius: 10px;
  background: var(--surface-muted);
}

.segments button {
  min-height: 26px;
  padding: 2px 8px;
  border-radius: 8px;
  font-size: 12px;
}

.logins {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}

.logins button {
  display: grid;
  padding: 8px 12px;
  font-family: Figtree-Regular;
  text-align: left;
}
