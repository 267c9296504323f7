:root {
  color-scheme: light dark;
}
body {
  max-width: 64rem;
  margin: auto;
  padding: 12px;
  background: light-dark(#f3f4f8, #110e11);
  font:
    16px/1.4 system-ui,
    sans-serif;
}
h1,
h2,
h3,
p {
  margin: 0;
}
header {
  display: grid;
  gap: 12px;
  justify-items: start;
  padding: 20px;
  border-radius: 24px;
}
header,
h2 {
  background: light-dark(#110e11, #2e2a30);
  color: #fff;
}
/* Wide gaps keep a camera from seeing two codes at once. */
main {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(18rem, 1fr));
  gap: 24px;
  margin-top: 24px;
}
article {
  display: flex;
  flex-direction: column;
  gap: 8px;
  overflow: hidden;
  border-radius: 12px;
  background: light-dark(#fff, #221e24);
}
article > :not(img) {
  padding-inline: 12px;
}
h2 {
  padding-block: 12px;
  font-size: 18px;
  font-weight: 500;
}
img {
  width: 220px;
  align-self: center;
  border-radius: 12px;
}
code {
  font-size: 13px;
  user-select: all;
}
footer {
  display: flex;
  gap: 8px;
  margin-top: auto;
  padding-block: 4px 12px;
}
a,
button {
  flex: 1;
  padding: 11px 12px;
  border: 1px solid;
  border-radius: 12px;
  background: none;
  color: inherit;
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
header a {
  border: 0;
  background: #f87627;
  color: #110e11;
}
