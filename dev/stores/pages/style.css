* {
  box-sizing: border-box;
}
body {
  margin: 0;
  color: #222;
  font:
    16px/1.5 system-ui,
    sans-serif;
}
a {
  color: inherit;
  text-decoration: none;
}
header,
main,
footer {
  max-width: 1080px;
  margin: 0 auto;
  padding: 20px;
}
footer,
del,
.note {
  color: #666;
  font-size: 14px;
  font-weight: 400;
}
h1 {
  margin: 0 0 16px;
  font-size: 30px;
  line-height: 1.2;
}
h2 {
  margin: 40px 0 12px;
}
img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  border-radius: 8px;
  object-fit: cover;
}
button {
  width: 100%;
  padding: 14px;
  border: 0;
  border-radius: 6px;
  background: var(--brand);
  color: #fff;
  font: inherit;
  font-weight: 600;
}
button:disabled {
  background: #767676;
}
.banner {
  padding: 6px;
  background: var(--brand);
  color: #fff;
  font-size: 13px;
  text-align: center;
}
.logo {
  color: var(--brand);
  font-size: 26px;
  font-weight: 800;
}
.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(200px, 40vw), 1fr));
  gap: 24px 16px;
}
.card img {
  margin-bottom: 8px;
}
.card strong {
  display: block;
}
.product {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  gap: 32px;
  align-items: center;
}
.price {
  margin-right: 8px;
  color: var(--brand);
  font-size: 28px;
  font-weight: 700;
}
.variants a {
  display: inline-block;
  padding: 8px 14px;
  border: 1px solid #ccc;
  border-radius: 6px;
}
.variants [aria-current='true'] {
  border-color: var(--brand);
  color: var(--brand);
}
.link {
  display: block;
  overflow-wrap: anywhere;
  color: #666;
  font-size: 12px;
  user-select: all;
}
