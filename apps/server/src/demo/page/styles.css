@import './controls.css';
@import './quote.css';

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
}

:root {
  --brand: #e5383b;
  --red: #d11b1f;
  --tint: #ffe8e8;
  --page: #f5f5f5;
  --card: #fff;
  --edge: #f0f0f0;
  --divider: #dadada;
  --outline: #949494;
  --text: #1a1a1a;
  --muted: #4c4c4c;
  --vehicle: #d4d9e3;
  --amber: #ffad2a;
  --green: #218220;
  --blue: #0072cb;
  --orange: #bf4c00;
  --grey: #707070;
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    0.9375rem/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  color: var(--brand);
  font-size: 1.5rem;
}
h2 {
  color: var(--red);
  font-size: 1.25rem;
}
h3,
.headline {
  font-size: 1.0625rem;
}
.headline {
  color: var(--red);
}
small {
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 400;
}
ul {
  padding: 0;
}
li {
  padding: 6px 0;
  border-top: 1px solid var(--edge);
}
img {
  display: block;
  width: 112px;
  height: 84px;
  border-radius: 8px;
  object-fit: cover;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 16px;
  padding: 12px max(16px, 50% - 624px) 4px;
  background: var(--card);
}
.clock[open] {
  padding-bottom: 8px;
}
main {
  display: grid;
  align-items: start;
  gap: 24px;
  max-width: 1280px;
  margin: auto;
  padding: 16px;
}
.back {
  padding: 12px 0;
  margin: -12px 0 -8px;
  color: var(--red);
  font-weight: 600;
  text-decoration: none;
}
@media (width < 800px) {
  .opened nav,
  main:not(.opened) .detail {
    display: none;
  }
}
@media (width >= 800px) {
  main {
    grid-template-columns: 300px 1fr;
  }
  .back {
    display: none;
  }
}

.stack {
  display: grid;
  gap: 12px;
}
.wrap {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.spread {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
}
.card {
  padding: 16px;
  border: 1px solid var(--edge);
  border-radius: 17px;
  background: var(--card);
  box-shadow: 0 1px 4px #0000000f;
}
nav .card {
  display: grid;
  gap: 4px;
  color: inherit;
  text-decoration: none;
}
nav .card:is(:hover, [aria-current='true']) {
  border-color: var(--red);
}
.typed {
  white-space: pre-line;
}
.failure {
  padding: 12px;
  border-radius: 8px;
  background: var(--tint);
}
