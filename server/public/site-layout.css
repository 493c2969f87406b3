/* The website's frame: templates/site/layout.hbs, with its hero and footer. */
:root {
  --gutter: 20px;
  --section-gap: 32px;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
}

:where(ul, ol)[class] {
  padding: 0;
  list-style: none;
}

.container {
  width: 100%;
  max-width: 1200px;
  margin-inline: auto;
  padding-inline: var(--gutter);
}

main,
.stack,
.section,
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: var(--section-gap);
}

main {
  flex: 1;
  padding-block: 24px var(--section-gap);
}

.section {
  gap: 16px;
}

.section h2 {
  font-size: clamp(20px, 2.4vw, 28px);
  line-height: 1.3;
}

.hero {
  position: relative;
  isolation: isolate;
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  gap: 20px;
  overflow: hidden;
  padding-block: 12px 28px;
  border-radius: 0 0 28px 28px;
  background: var(--header);
  color: var(--on-header);
}

.hero.with-image {
  min-height: clamp(320px, 38vw, 480px);
  gap: 96px;
  text-shadow: 0 1px 12px rgb(0 0 0 / 45%);
}

.hero.with-search {
  min-height: clamp(500px, 48vw, 640px);
}

.hero picture,
.hero picture img {
  position: absolute;
  inset: 0;
  z-index: -1;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

/* The gradients keep the navigation and the title legible on a white image. */
.hero picture::after {
  content: '';
  position: absolute;
  inset: 0;
  background:
    linear-gradient(
      rgb(10 14 30 / 70%),
      rgb(10 14 30 / 55%) 52px,
      transparent 130px
    ),
    var(
      --title-gradient,
      linear-gradient(
        transparent 30%,
        rgb(10 14 30 / 62%) 62%,
        rgb(10 14 30 / 80%)
      )
    );
}

.hero nav {
  display: flex;
  align-items: center;
  gap: clamp(14px, 3vw, 32px);
}

.hero nav a {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  color: inherit;
  font:
    600 15px Poppins,
    sans-serif;
  text-decoration: none;
  white-space: nowrap;
}

.hero nav .brand {
  min-width: 0;
  margin-right: auto;
  font-size: clamp(17px, 4.8vw, 22px);
}

.hero .brand img {
  width: 36px;
  height: 36px;
}

.hero .brand span {
  overflow: hidden;
  text-overflow: ellipsis;
}

.hero nav .helpline {
  padding-inline: 16px;
  border: 1px solid rgb(255 255 255 / 50%);
  border-radius: 22px;
}

:is(.hero nav, .site-footer) a:not(.brand):hover {
  text-decoration: underline;
}

:is(.hero nav, .site-footer) :focus-visible {
  outline-color: var(--on-header);
}

.hero-text {
  display: grid;
  gap: 8px;
}

.hero-text h1 {
  max-width: 26ch;
  font-size: clamp(28px, 4.4vw, 48px);
  line-height: 1.15;
  text-wrap: balance;
}

.with-image h1 {
  max-width: 18ch;
}

.with-search h1 {
  max-width: 13ch;
  font-size: clamp(34px, 5.4vw, 64px);
}

.hero-text p {
  max-width: 44ch;
  font-size: clamp(15px, 1.6vw, 19px);
  line-height: 1.45;
}

.hero-text .eyebrow {
  color: var(--on-header-secondary);
  font:
    600 13px/20px Poppins,
    sans-serif;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

.hero .search-form {
  max-width: 480px;
  margin-top: 12px;
}

.site-footer {
  padding-block: 32px;
  border-radius: 28px 28px 0 0;
  background: var(--header);
  color: var(--on-header-secondary);
  font-size: 14px;
  line-height: 22px;
}

.site-footer .container {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 28px 16px;
}

.site-footer :is(.identity, nav) {
  display: grid;
  align-content: start;
  justify-items: start;
}

.site-footer .identity {
  grid-column: 1 / -1;
  gap: 8px;
}

.site-footer address {
  font-style: normal;
}

.site-footer h2 {
  padding-block: 10px 4px;
  color: var(--on-header);
  font-size: 16px;
}

.site-footer nav a {
  min-width: 44px;
  padding-block: 11px;
  color: inherit;
  text-decoration: none;
}

/* A page's main action on a phone. Put it last in the page. */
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

.action-bar .button {
  padding-inline: 8px;
}

/* The bar's button would pass for the form's, and cover a field above the keyboard. */
main:has(.enquiry-form:focus-within) .action-bar {
  position: static;
}

@media (max-width: 899.9px) {
  .wide-only {
    display: none !important;
  }

  html:has(.action-bar) {
    scroll-padding-bottom: 88px;
  }
}

@media (min-width: 900px) {
  :root {
    --gutter: 32px;
    --section-gap: 56px;
  }

  main {
    padding-top: 40px;
  }

  .hero {
    --title-gradient: linear-gradient(
      50deg,
      rgb(10 14 30 / 85%),
      rgb(10 14 30 / 62%) 36%,
      transparent 66%
    );
    gap: 48px;
    padding-block: 12px 48px;
  }

  .stack {
    gap: 40px;
  }

  /* The aside precedes the content in the source, so that a phone shows it first. */
  .columns {
    grid-template-columns: minmax(0, 1fr) 340px;
    align-items: start;
  }

  .columns.even {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  .columns > aside {
    position: sticky;
    top: 24px;
    order: 1;
  }

  .action-bar {
    display: none;
  }

  .site-footer {
    padding-block: 48px;
  }

  .site-footer .container {
    grid-template-columns: 2fr 1fr 1fr;
  }

  .site-footer .identity {
    grid-column: auto;
  }

  .site-footer nav a {
    padding-block: 6px;
  }
}
