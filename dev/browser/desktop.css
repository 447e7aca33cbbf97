main {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  padding: 0 16px;
  background: var(--hairline);
  color: var(--text);
  font: 16px/1.55 Mukta-Regular;
}
iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid var(--text);
  border-radius: 40px;
  background: var(--page);
}
aside {
  width: 340px;
  max-height: 100vh;
  overflow-y: auto;
}
h1,
h2,
strong,
.button {
  font-family: Mukta-Bold;
  font-weight: normal;
}
h1 {
  margin: 0;
}
h2 {
  margin: 24px 0 8px;
  font-size: 18px;
}
p,
small {
  margin-top: 0;
  color: var(--secondary);
}
ul {
  margin: 0;
  padding: 0;
  border-radius: 16px;
  background: var(--card);
}
li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 8px 16px;
  overflow-wrap: anywhere;
}
li + li {
  border-top: 1px solid var(--hairline);
}
strong {
  flex: none;
  color: var(--accent);
  font-size: 22px;
}
.selectable {
  user-select: all;
}
.button {
  display: block;
  padding: 12px;
  border-radius: 16px;
  background: var(--accent);
  color: var(--onAccent);
  text-align: center;
  text-decoration: none;
}
