:root {
  --navy: #0b2253;
  --action: #173b8c;
  --tint: #eef4ff;
  --border: #e2e8f0;
  --secondary: #475569;
}
* {
  margin: 0;
  box-sizing: border-box;
}
body {
  font:
    15px/1.5 system-ui,
    sans-serif;
  color: #0f172a;
  background: #f8fafc;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 16px 20px;
  color: white;
  background: var(--navy);
}
h1,
#now {
  font-size: 20px;
  font-weight: 800;
}
h2 {
  margin-bottom: 8px;
  font-size: 13px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
  color: var(--secondary);
}
main {
  display: grid;
  gap: 0 16px;
  align-items: start;
  max-width: 1200px;
  margin: auto;
  padding: 20px;
}
@media (min-width: 800px) {
  main {
    grid-template-columns: 1fr 1fr;
  }
}
section {
  margin-bottom: 16px;
  padding: 16px;
  background: white;
  border: 1px solid var(--border);
  border-radius: 18px;
}
ul {
  padding: 0;
  list-style: none;
}
ul:empty::before {
  content: attr(data-empty);
  color: var(--secondary);
}
li {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 12px;
  padding: 8px 0;
}
li + li {
  border-top: 1px solid var(--border);
}
button,
#appLinks a {
  min-height: 44px;
  padding: 10px 14px;
  font: inherit;
  font-weight: 700;
  color: var(--action);
  text-decoration: none;
  background: var(--tint);
  border: 0;
  border-radius: 14px;
  cursor: pointer;
}
button:active,
button:disabled {
  opacity: 0.6;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  width: 100%;
  margin: 8px 0;
}
.detail {
  color: var(--secondary);
}
.body {
  width: 100%;
  white-space: pre-line;
}
#error:not(:empty) {
  margin-bottom: 16px;
  padding: 12px 16px;
  color: #b91c1c;
  background: #fef2f2;
  border-radius: 14px;
}
#error {
  grid-column: 1 / -1;
}
