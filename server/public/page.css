@font-face {
  font-family: Inter;
  font-display: swap;
  src: url('fonts/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/600SemiBold/Poppins_600SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --background: #f8fafc;
  --surface: #ffffff;
  --border: #e2e8f0;
  --text-primary: #0f172a;
  --text-secondary: #5b6b82;
  --header: #065f46;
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

header {
  background: var(--header);
  border-radius: 0 0 28px 28px;
  padding: 16px 0 60px;
}

.brand,
main {
  max-width: 520px;
  margin-inline: auto;
  padding-inline: 20px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  color: #ffffff;
  font:
    600 22px Poppins,
    sans-serif;
}

.brand img {
  width: 44px;
}

main {
  display: grid;
  gap: 12px;
  margin-top: -44px;
  padding-bottom: 32px;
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
  display: grid;
  place-items: center;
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

.cover {
  width: 100%;
  aspect-ratio: 2;
  border-radius: 12px;
  object-fit: cover;
}

.card > .cover:first-child {
  width: calc(100% + 40px);
  margin: -20px -20px 4px;
  aspect-ratio: 2.6;
  border-radius: 15px 15px 0 0;
  object-position: center 60%;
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

input {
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

input:focus-visible {
  outline-offset: -1px;
}

input[aria-invalid] {
  border-color: var(--error);
  outline-color: var(--error);
}

.field-error {
  margin-top: -8px;
  color: var(--error);
  font-size: 14px;
}

.notice {
  justify-items: center;
  padding-block: 32px;
  text-align: center;
}

.notice h1 {
  text-wrap: balance;
}

.notice .button {
  margin-top: 8px;
}

.symbol {
  display: grid;
  place-items: center;
  width: 88px;
  height: 88px;
  border-radius: 50%;
}

.symbol::before {
  content: '';
  width: 44px;
  height: 44px;
  background: currentColor;
  mask: url('icons/alert.svg') center / contain;
}

.symbol.success::before {
  mask-image: url('icons/checkmark.svg');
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
