:root {
  color-scheme: light dark;
  --page: light-dark(#fff, #111827);
  --card: light-dark(#f9fafb, #1f2937);
  --field: light-dark(#eceef1, #374151);
  --text: light-dark(#111827, #f9fafb);
  --muted: light-dark(#5b6472, #b0b7c3);
  --action: light-dark(#007a3d, #2fd27a);
  --rule: 1px solid light-dark(#e5e7eb, #374151);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    16px/1.5 Inter,
    system-ui,
    sans-serif;
}
a {
  color: var(--action);
  font-weight: 600;
  text-decoration: none;
}
h1 {
  font-size: 24px;
  line-height: 1.25;
}
h2 {
  font-size: 18px;
}
header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 16px;
  border-bottom: var(--rule);
  font-size: 14px;
}
header strong {
  flex: 1;
  font-size: 16px;
}
.button,
.attachment {
  align-self: start;
  padding: 10px 16px;
  border-radius: 8px;
}
.button {
  background: var(--action);
  color: var(--page);
}
.attachment {
  border: var(--rule);
  background: var(--card);
}
main {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 24px;
  overflow-wrap: anywhere;
}
main p {
  max-width: 44em;
  color: var(--muted);
}
iframe {
  flex: 1;
  min-height: 60vh;
  border: var(--rule);
  border-radius: 12px;
  background: #fff;
}
.bubble {
  max-width: 28em;
  padding: 12px 16px;
  border-radius: 16px 16px 16px 4px;
  background: var(--field);
  color: var(--text);
}
.logins {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(230px, 1fr));
  gap: 16px;
  max-width: 960px;
  padding: 0;
}
.logins li {
  display: grid;
  align-content: start;
  gap: 8px;
  padding: 16px;
  border: var(--rule);
  border-top: 4px solid #00a950;
  border-radius: 12px;
  background: var(--card);
  font-size: 14px;
}
.logins small {
  color: var(--muted);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}
code {
  padding: 8px 12px;
  border-radius: 8px;
  background: var(--field);
  user-select: all;
}
nav {
  border-top: var(--rule);
  background: var(--card);
}
nav a {
  display: block;
  padding: 12px 16px;
  border-bottom: var(--rule);
  color: inherit;
  font-size: 14px;
}
nav a:hover,
nav a[aria-current='true'] {
  background: var(--page);
  box-shadow: inset 4px 0 var(--action);
}
nav small {
  display: flex;
  gap: 8px;
  color: var(--muted);
  font-size: 12px;
  font-weight: 400;
}
nav span,
nav p {
  flex: 1;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.Email {
  color: light-dark(#1d4ed8, #93c5fd);
}
.SMS {
  color: var(--action);
}
@media (min-width: 800px) {
  body {
    display: grid;
    grid-template:
      'header header' auto 'nav main' minmax(0, 1fr)
      / 380px minmax(0, 1fr);
    height: 100vh;
  }
  header {
    grid-area: header;
  }
  main {
    grid-area: main;
    overflow: auto;
  }
  nav {
    grid-area: nav;
    overflow: auto;
    border-top: 0;
    border-right: var(--rule);
  }
}
