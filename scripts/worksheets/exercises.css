section h2 {
  margin-top: 2mm;
  font-size: 13pt;
  font-weight: 400;
  break-after: avoid;
}
.exercise {
  display: flex;
  flex-grow: 1;
  align-items: center;
  gap: 4mm;
  padding: 1.5mm 0;
  border-bottom: 1px solid #bbb;
  break-inside: avoid;
}
section:last-child .exercise:last-child {
  border: 0;
}
.badge {
  flex: none;
  width: 7mm;
  border-radius: 50%;
  background: #000;
  color: #fff;
  font: 700 11pt/7mm Heading;
  text-align: center;
}
.body {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 1.5mm 5mm;
  min-width: 0;
}
.body:has(.passage) {
  flex-wrap: wrap;
}
.exercise img {
  display: block;
  width: 18mm;
  height: 18mm;
}
.cursive {
  font-family: SchoolCursive;
  font-variant-ligatures: normal;
  font-size: 0.9em;
  line-height: 2.2;
}
.stimulus {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 3mm;
  min-width: 24mm;
  min-height: 16mm;
  padding: 1mm 3mm;
  border: 1.5px solid;
  border-radius: 3mm;
  font-size: 18pt;
}
.passage {
  display: flex;
  align-items: center;
  gap: 4mm;
  width: 100%;
  white-space: pre-line;
}
.passage img {
  width: 13mm;
  height: 13mm;
}
.cards {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  gap: 1.5mm;
}
.card {
  display: flex;
  align-items: center;
  gap: 2mm;
}
.dots {
  display: flex;
  gap: 1mm;
  padding: 3mm 2mm;
  border: 1px solid #777;
  border-radius: 2mm;
}
.dots i {
  width: 3.4mm;
  height: 3.4mm;
  border-radius: 50%;
  background: #000;
}

/* Circle: bare cards, with room for a pencil around each. */
.circle .cards {
  justify-content: space-around;
  min-height: 11mm;
  column-gap: 4mm;
  font-size: 15pt;
}
.circle .card {
  flex-direction: column;
  gap: 0;
}
.circle .print.large,
.stimulus .print.large {
  font-size: 24pt;
}
.cursive.large {
  font-size: 20pt;
}
.circle .cards:has(.print:not(.large)) .large {
  font-size: inherit;
}

/* Tick and number: a box beside each card. */
.tick .card {
  min-width: 49%;
  font-size: 13pt;
}
.tick .cards:not(:has(img)) {
  display: grid;
  grid-template-columns: 1fr 1fr;
}
.number .cards {
  column-gap: 8mm;
}
.number .card:not(:has(img)) {
  width: 100%;
  font-size: 13pt;
}
.number .box {
  width: 7mm;
  height: 7mm;
}

/* Fill in and write: the tiles become a bank to copy from. */
.work {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 5mm;
}
.work .cards {
  flex: initial;
}
.work .card {
  justify-content: center;
  min-width: 8mm;
  padding: 0.3mm 2mm;
  border: 1px solid #777;
  border-radius: 1.5mm;
}
.write .line {
  width: 100%;
  margin-bottom: 2mm;
}
.exercise.write {
  border: 0;
}
.fillIn .work {
  justify-content: space-between;
  row-gap: 1.5mm;
}
.frame {
  order: -1;
  font-size: 16pt;
  white-space: pre-wrap;
}
.fillIn:has(.stimulus) .frame {
  font-size: 19pt;
}
.gap {
  display: inline-block;
  height: 10mm;
  margin: 0 1mm;
  border: 1.5px solid;
  border-radius: 1.5mm;
  vertical-align: middle;
}

/* Trace: a model, faint copies to go over, then free line. The rules sit at Andika's cap height and baseline. */
.exercise.trace {
  border: 0;
}
.ruled {
  position: relative;
  display: flex;
  flex: 1;
  gap: 7mm;
  padding-left: 2mm;
  font-size: 46pt;
  line-height: 1.3;
  letter-spacing: 0.04em;
}
.ruled::before {
  content: '';
  position: absolute;
  z-index: -1;
  inset: 0.34em 0 0.23em;
  border-top: 1px solid #aaa;
  border-bottom: 1px solid #000;
}
.faint {
  color: #bbb;
}
