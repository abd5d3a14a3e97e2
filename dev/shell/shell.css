:root {
  color-scheme: light dark;
  --background: light-dark(#e2e8f0, #020617);
  --surface: light-dark(#fff, #1e293b);
  --text: light-dark(#0f172a, #f8fafc);
  --secondary-text: light-dark(#475569, #a8b5c8);
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    14px/1.4 system-ui,
    sans-serif;
  accent-color: #2563eb;
}

.phone {
  width: 390px;
  height: min(844px, 100dvh - 48px);
  border: 10px solid #334155;
  border-radius: 36px;
  box-shadow: 0 24px 48px rgb(15 23 42 / 25%);
}

#controls {
  box-sizing: border-box;
  width: 320px;
  max-height: calc(100dvh - 32px);
  padding: 20px;
  overflow: auto;
  border-radius: 16px;
  background: var(--surface);
}

h1 {
  margin: 0;
  font-size: 18px;
}

h2 {
  margin: 20px 0 4px;
  color: var(--secondary-text);
  font-size: 13px;
}

label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 36px;
}

select,
button {
  min-height: 28px;
  font: inherit;
}

select {
  width: 150px;
}

button {
  margin-top: 16px;
}

dl {
  margin: 0;
  overflow-wrap: anywhere;
}

dt {
  margin-top: 8px;
  color: var(--secondary-text);
}

dd {
  max-height: 4.2em;
  margin: 0;
  overflow: auto;
}

a {
  color: light-dark(#1d4ed8, #93c5fd);
}

/* A window as narrow as a phone shows the app alone. */
@media (width < 800px) {
  .phone {
    width: 100%;
    max-width: 480px;
    height: 100%;
    border: 0;
    border-radius: 0;
  }
  #controls {
    display: none;
  }
}
