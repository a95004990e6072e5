/** A file name, less its extension, that is safe on every system whatever the title holds. */
export function pdfName(title: string): string {
  const words = title
    .replace(/\.pdf$/i, '')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize()
    .match(/[\p{L}\p{N}]+/gu);
  return words?.join('-') ?? 'documento';
}
