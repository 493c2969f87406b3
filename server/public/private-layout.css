/* The frame of a page behind a secret token: templates/private/layout.hbs. */
:root {
  --gutter: clamp(16px, 5vw, 20px);
}

body {
  max-width: 640px;
  margin-inline: auto;
}

:where(ul, ol)[class] {
  padding: 0;
  list-style: none;
}

.hero {
  position: relative;
  isolation: isolate;
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  gap: 32px;
  overflow: hidden;
  padding: 16px var(--gutter);
  background: var(--header);
  color: var(--on-header);
}

.hero.with-image {
  min-height: clamp(232px, 48vw, 320px);
  text-shadow: 0 1px 12px rgb(0 0 0 / 45%);
}

.hero .cover,
.hero.with-image::after {
  position: absolute;
  inset: 0;
  z-index: -1;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

/* The gradient keeps the brand and the title legible on a white image. */
.hero.with-image::after {
  content: '';
  background: linear-gradient(
    rgb(10 14 30 / 65%),
    rgb(10 14 30 / 10%) 35%,
    rgb(10 14 30 / 62%) 62%,
    rgb(10 14 30 / 85%)
  );
}

.hero .brand {
  font-size: 17px;
}

.hero .brand img {
  width: 32px;
  height: 32px;
}

.hero-text {
  display: grid;
  gap: 2px;
  font-size: 14px;
  line-height: 20px;
}

main,
.section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

main {
  padding: 16px var(--gutter) 0;
}

.section {
  margin-top: 12px;
}

.card {
  grid-template-columns: minmax(0, 1fr);
  padding: 16px;
}

.action-bar {
  position: sticky;
  bottom: 0;
  z-index: 1;
  display: flex;
  gap: 8px;
  margin-inline: calc(-1 * var(--gutter));
  padding: 12px var(--gutter);
  border-block: 1px solid var(--border);
  background: var(--surface);
}

html:has(.action-bar) {
  scroll-padding-bottom: 88px;
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 16px;
  padding: 8px var(--gutter) 24px;
  font-size: 14px;
}

footer a {
  padding: 10px 2px;
  color: var(--text-secondary);
}

@media (min-width: 641px) {
  .hero {
    border-radius: 0 0 28px 28px;
  }

  .action-bar {
    border: 1px solid var(--border);
    border-radius: 16px;
  }
}
