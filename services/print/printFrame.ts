let current: HTMLIFrameElement | undefined;

export function removePrintFrame(): void {
  current?.remove();
  current = undefined;
}

/** Loads a document out of sight in a browser, so that printing it leaves the app's own page out. */
export function loadPrintFrame(source: { src: string } | { srcdoc: string }): Promise<HTMLIFrameElement> {
  removePrintFrame();
  const frame = Object.assign(document.createElement('iframe'), source, {
    id: 'print-frame',
    tabIndex: -1,
    ariaHidden: 'true',
  });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  current = frame;
  return new Promise((resolve) => {
    frame.addEventListener('load', () => resolve(frame), { once: true });
    document.body.append(frame);
  });
}
