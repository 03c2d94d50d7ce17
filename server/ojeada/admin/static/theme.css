/* The app's design tokens (constants/theme.ts), base typography and page layout. */

@font-face {
  font-family: Nunito;
  font-weight: 600;
  src: url('fonts/Nunito_600SemiBold.ttf');
}

@font-face {
  font-family: Nunito;
  font-weight: 800;
  src: url('fonts/Nunito_800ExtraBold.ttf');
}

:root {
  color-scheme: light dark;
  --background: light-dark(#f9fafb, #0b1220);
  --surface: light-dark(#ffffff, #151e2e);
  --surface-muted: light-dark(#f0f2f5, #1c2638);
  --text: light-dark(#111827, #f3f4f6);
  --text-muted: light-dark(#5b6472, #9ca3af);
  --border: light-dark(#e5e7eb, #263244);
  --border-strong: light-dark(#c5cad3, #41506a);
  --primary: light-dark(#047857, #34d399);
  --primary-edge: light-dark(#065f46, #059669);
  --on-primary: light-dark(#ffffff, #052e22);
  --primary-tint: light-dark(#ecfdf5, #0c2f28);
  --danger: light-dark(#b91c1c, #fca5a5);
  --danger-tint: light-dark(#fef2f2, #3b1518);
  --info: light-dark(#1d4ed8, #93c5fd);
  --accent: #10b981;
  --hero: #047857;
  --hero-deep: #064e3b;
  --white: #ffffff;
  --ink: #111827;
  --shadow: 0 2px 8px rgb(0 0 0 / 30%);
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 3px solid var(--info);
  outline-offset: 2px;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    600 1rem/1.4 Nunito,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
strong {
  font-weight: 800;
  line-height: 1.2;
}

h1 {
  font-size: 1.75rem;
}

h2 {
  font-size: 1.25rem;
}

a {
  color: inherit;
  text-decoration: none;
}

ol {
  list-style: none;
  padding: 0;
}

main {
  display: flex;
  flex-direction: column;
  gap: 20px;
  margin-inline: auto;
  max-width: 1360px;
  padding: 24px 20px 40px;
}

.site-header {
  align-items: center;
  background: var(--surface);
  border-bottom: 1px solid var(--border);
  display: flex;
  justify-content: space-between;
  min-height: 64px;
  padding-inline: max(20px, 50% - 660px);
  white-space: nowrap;
}

.brand {
  align-items: center;
  display: flex;
  font-size: 1.25rem;
  font-weight: 800;
  gap: 8px;
  min-height: 44px;
}

.muted {
  color: var(--text-muted);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.row,
.page-heading,
.actions {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.page-heading,
.actions {
  gap: 12px;
  justify-content: space-between;
}

.actions > :last-child {
  flex: 1;
}

.padded {
  padding: 20px;
}

@media (width < 640px) {
  .operator-email,
  .brand .badge {
    display: none;
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    transition: none !important;
  }
}
