/* The tokens and controls of every page. Each latin-ext file is loaded only for its ₹. */
@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/inter-latin-400-normal.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/inter-latin-ext-400-normal.woff2');
  unicode-range: U+20B9;
}
@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/poppins-latin-600-normal.woff2');
}
@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/poppins-latin-ext-600-normal.woff2');
  unicode-range: U+20B9;
}
@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/poppins-devanagari-600-normal.woff2');
  unicode-range: U+0900-097F, U+200C-200D;
}

:root {
  color-scheme: light dark;
  --background: #f8fafc;
  --surface: #ffffff;
  --surface-muted: #f1f5f9;
  --border: #e2e8f0;
  --text-primary: #0f172a;
  --text-secondary: #5b6b82;
  --header: #065f46;
  --on-header: #ffffff;
  --on-header-secondary: #a7f3d0;
  --deal: #fbbf24;
  --on-deal: #422006;
  --primary: #047857;
  --on-primary: #ffffff;
  --primary-container: #dcfce7;
  --warning: #a34a08;
  --warning-container: #fef3c7;
  --error: #b91c1c;
  --error-container: #fee2e2;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1412;
    --surface: #14211e;
    --surface-muted: #1c2d29;
    --border: #27403a;
    --text-primary: #ecf5f1;
    --text-secondary: #9db5ad;
    --header: #0a3a2d;
    --primary: #34d399;
    --on-primary: #04281c;
    --primary-container: #10352a;
    --warning: #fbbf24;
    --warning-container: #3a2c0b;
    --error: #fca5a5;
    --error-container: #3f1717;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text-primary);
  font:
    16px/24px Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  text-wrap: pretty;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--on-header);
  font:
    600 22px Poppins,
    sans-serif;
  text-decoration: none;
}

.brand img {
  flex: none;
  width: 44px;
  height: 44px;
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
}

h1 {
  font:
    600 24px/30px Poppins,
    sans-serif;
}

h2 {
  font:
    600 18px/24px Poppins,
    sans-serif;
}

h3,
strong {
  font:
    600 16px/22px Poppins,
    sans-serif;
}

a {
  color: var(--primary);
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.card {
  display: grid;
  gap: 12px;
  padding: 20px;
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 16px;
  box-shadow: 0 2px 8px rgb(15 23 42 / 6%);
}

.secondary {
  color: var(--text-secondary);
}

.caption {
  color: var(--text-secondary);
  font-size: 14px;
  line-height: 20px;
}

.nowrap {
  white-space: nowrap;
}

.footnote {
  text-align: center;
  text-wrap: balance;
}

.amount {
  font:
    600 36px/44px Poppins,
    sans-serif;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  text-align: center;
  width: 100%;
  min-height: 52px;
  padding: 8px 16px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font:
    600 16px Poppins,
    sans-serif;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.8;
}

.button.tonal {
  background: var(--primary-container);
  color: var(--primary);
}

.button.plain {
  background: none;
  color: var(--primary);
}

progress {
  appearance: none;
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--border);
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  border-radius: 4px;
  background: var(--primary);
}

progress::-moz-progress-bar {
  background: var(--primary);
}

.banner {
  padding: 8px 12px;
  border-radius: 12px;
  font-size: 14px;
  line-height: 20px;
}

label {
  display: grid;
  gap: 4px;
  color: var(--text-secondary);
  font-size: 14px;
  line-height: 20px;
}

input,
textarea {
  width: 100%;
  min-height: 50px;
  padding: 0 16px;
  border: 1px solid var(--text-secondary);
  border-radius: 12px;
  background: var(--surface);
  color: var(--text-primary);
  font:
    16px Inter,
    sans-serif;
}

:is(input, textarea):focus-visible {
  outline-offset: -1px;
}

:is(input, textarea)[aria-invalid] {
  border-color: var(--error);
  outline-color: var(--error);
}

textarea {
  padding-block: 12px;
  resize: vertical;
}

.field-error {
  margin-top: -8px;
  color: var(--error);
  font-size: 14px;
}

.success {
  background: var(--primary-container);
  color: var(--primary);
}

.warning {
  background: var(--warning-container);
  color: var(--warning);
}

.error {
  background: var(--error-container);
  color: var(--error);
}
