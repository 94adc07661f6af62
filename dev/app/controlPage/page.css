:root {
  color-scheme: light dark;
  --background: light-dark(#e9edf5, #080e18);
  --card: light-dark(#ffffff, #18233a);
  --text: light-dark(#262626, #f2f4f8);
  --secondary-text: light-dark(#4d4d4d, #b9c2d0);
  --border: light-dark(#d6d3d1, #34425c);
  --primary: light-dark(#096dd9, #69b1ff);
  --error: light-dark(#cf1322, #ff9c96);
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    14px/1.4 system-ui,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 24px;
  padding: 16px;
}

h1,
h2,
p {
  margin: 0;
}
h1 {
  font-size: 20px;
}
h2 {
  font-size: 15px;
}
p {
  color: var(--secondary-text);
}
a {
  color: var(--primary);
  overflow-wrap: anywhere;
}
summary,
label,
button {
  cursor: pointer;
}

button {
  min-height: 36px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--card);
  color: var(--primary);
  font: inherit;
  font-weight: 600;
}

button:hover {
  border-color: var(--primary);
}
button:disabled {
  cursor: progress;
  opacity: 0.6;
}
button[aria-pressed='true'] {
  background: var(--primary);
  color: var(--card);
}

.phone {
  border: 8px solid #152e57;
  border-radius: 24px;
  background: var(--card);
}

/* From this width the controls are beside the frame in both orientations, and scroll without it. */
@media (min-width: 1280px) {
  .controls {
    position: sticky;
    top: 16px;
    max-height: calc(100vh - 32px);
    overflow-y: auto;
  }
}

.controls {
  display: grid;
  flex: 1 1 340px;
  grid-template-columns: repeat(auto-fit, minmax(320px, 1fr));
  align-items: start;
  gap: 12px;
  min-width: 0;
  max-width: 900px;
}

.controls > header {
  grid-column: 1 / -1;
}

.column,
section,
article {
  display: grid;
  gap: 8px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
section {
  padding: 12px 16px;
  border-radius: 10px;
  background: var(--card);
}
article {
  gap: 4px;
  padding-top: 8px;
  border-top: 1px solid var(--border);
}
.push {
  grid-template-columns: 1fr auto;
  align-items: center;
}
.mail-preview {
  width: 100%;
  height: 420px;
  border: 0;
}
.error {
  color: var(--error);
}
