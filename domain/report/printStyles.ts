import type { PrintSetup } from '@/types/print.types';

/** Black on white, and every mark a border, since printers may drop backgrounds. */
export function printStyles({ fonts, margin }: PrintSetup): string {
  return `
@font-face { font-family: Report; src: url(${fonts.regular}); }
@font-face { font-family: Report; font-weight: bold; src: url(${fonts.bold}); }
@page { size: A4; margin: ${margin}pt; }
* { box-sizing: border-box; margin: 0; }
body { font: 10.5pt/1.3 Report, sans-serif; color: black; overflow-wrap: anywhere; -webkit-text-size-adjust: none; font-variant-ligatures: none; }
h1 { font-size: 20pt; line-height: 1.15; }
h2 { font-size: 13pt; margin: 10pt 0 4pt; break-after: avoid; }
h3 { font-size: 11pt; }
small, .small { font-size: 8.5pt; line-height: 1.25; }
.card { border: 0.75pt solid gray; border-radius: 8pt; padding: 6pt 9pt; margin-top: 6pt; break-inside: avoid; }
.card p + p { margin-top: 2.5pt; }
.summary { border: 1.5pt solid black; padding: 10pt 12pt; margin-top: 10pt; font-size: 12pt; }
.summary p + h3 { margin-top: 7pt; }
.caution { border: 1pt dashed black; font-size: 10pt; }
table { width: 100%; border-collapse: collapse; margin-bottom: 6pt; }
tr { break-inside: avoid; }
th, td { text-align: left; padding: 4pt 0; border-bottom: 0.5pt solid gray; }
thead th { font-size: 8.5pt; padding-top: 0; }
td + td, th + th { padding-left: 12pt; white-space: nowrap; }
.steps { display: flex; margin-bottom: 3pt; }
.steps i { width: 25pt; height: 9pt; margin-right: 3pt; border: 0.75pt solid black; border-radius: 3pt; }
.steps .reached { border-top-width: 9pt; border-bottom-width: 0; }
.details { break-before: page; font-size: 9pt; line-height: 1.27; }
.details h2:first-child { margin-top: 0; }
.head { display: flex; justify-content: space-between; align-items: baseline; margin-bottom: 2pt; }
.codes { font-size: 8pt; border-top: 0.5pt solid silver; padding-top: 2.5pt; }
`;
}
