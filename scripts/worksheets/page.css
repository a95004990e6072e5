@font-face {
  font-family: Child;
  src: url(../../node_modules/@expo-google-fonts/andika/Andika_400Regular.ttf);
}
@font-face {
  font-family: SchoolCursive;
  src: url(../../node_modules/@expo-google-fonts/playwrite-br/400Regular/PlaywriteBR_400Regular.ttf);
}
@font-face {
  font-family: Heading;
  font-weight: 700;
  src: url(../../node_modules/@expo-google-fonts/urbanist/700Bold/Urbanist_700Bold.ttf);
}
@page {
  size: A4;
  margin: 12mm 14mm;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  font: 14pt/1.35 Child;
  font-variant-ligatures: none;
}
h1,
b,
th,
aside h2 {
  font-family: Heading, Child;
}
h1 {
  font-size: 21pt;
  line-height: 1.15;
}
p,
td {
  white-space: pre-line;
}
header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 6mm;
}
header b {
  flex: none;
  padding: 1mm 4mm;
  border: 1.5px solid;
  border-radius: 5mm;
  font-size: 10pt;
}
.identity {
  display: grid;
  grid-template-columns: auto 1fr auto 32mm;
  align-items: end;
  gap: 2mm;
  margin-bottom: 3mm;
  font-size: 12pt;
}
.line {
  height: 10mm;
  border-bottom: 1px solid;
}
.box {
  display: block;
  flex: none;
  width: 5.5mm;
  height: 5.5mm;
  border: 1px solid;
  border-radius: 1mm;
}
.pictures {
  display: flex;
  flex: none;
  justify-content: center;
  gap: 2mm;
}

/* A game's exercises spread over the whole page. */
main[data-type='game'] {
  min-height: 272mm;
}
main[data-type='game'],
main[data-type='game'] section {
  display: flex;
  flex-direction: column;
}

main[data-type='text'] {
  font-size: 13pt;
  line-height: 1.28;
}

/* A story has its own page, a scene to a row. */
.book {
  display: grid;
  height: 246mm;
  break-after: page;
}
.scene {
  display: grid;
  grid-template-columns: 62mm 1fr;
  align-items: center;
  gap: 5mm;
  border-bottom: 1px solid #aaa;
}
.scene:last-child {
  border: 0;
}
.scene img {
  width: 19mm;
}
.reading {
  margin: 4mm 0;
  padding: 4mm 6mm;
  border: 1.5px solid;
  border-radius: 4mm;
  display: flow-root;
}
.song {
  text-align: center;
}
.song p:nth-child(4n):not(:last-child),
.text p:not(:last-child) {
  margin-bottom: 2mm;
}
.text .pictures {
  float: right;
  margin-left: 4mm;
}
.text img {
  width: 16mm;
}
.text small {
  font-size: 9pt;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

aside {
  break-before: page;
  font-size: 11pt;
}
aside h2 {
  margin-top: 4mm;
  font-size: 13pt;
}
aside p {
  margin-top: 1mm;
}
aside small {
  font-size: 8pt;
}
.notice {
  display: flex;
  align-items: center;
  gap: 4mm;
  margin: 0 0 4mm;
  padding: 2mm 4mm;
  border: 1.5px solid;
  border-radius: 3mm;
  font-size: 10pt;
}
.notice b {
  flex: none;
  font-size: 12pt;
}
table {
  width: 100%;
  margin: 3mm 0;
  border-collapse: collapse;
  font-size: 10pt;
  line-height: 1.25;
}
.key :is(th, td) {
  padding: 1.5mm 2mm;
  border-bottom: 1px solid #aaa;
  text-align: left;
}
.key thead th {
  border-bottom: 1.5px solid #000;
  white-space: nowrap;
}
.key td:first-of-type {
  width: 40%;
}
.key .box {
  margin: auto;
}
.score :is(th, td) {
  padding: 1.5mm;
  border: 1px solid #777;
  text-align: center;
}
