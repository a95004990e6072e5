/** A file name, less its extension, that is safe on every system whatever the title holds. */
export function pdfName(title: string): string {
  const words = title
    .replace(/\.pdf$/i, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .match(/[a-z0-9]+/gi);
  return words?.join('-') ?? 'documento';
}
