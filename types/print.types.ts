export interface PrintSetup {
  /** Each font as a `data:` URL, since a page that waits for a font prints without its text. */
  fonts: { regular: string; bold: string };
  /** What the page's own CSS must leave blank on each side, in points. */
  margin: number;
}

export interface PrintableReport {
  childId: string;
  title: string;
  render: (setup: PrintSetup) => string;
}
