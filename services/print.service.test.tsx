import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { forgetExports } from './exports.service';
import { printPdf, shareReport } from './print.service';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('./print/paper', () => ({ PAGE_MARGIN: 32, embedFonts: async () => ({}) }));

test("a shared report is an A4 file with a safe name, which goes with the child's deletion", async () => {
  const printed = new File(Paths.cache, 'printed.pdf');
  printed.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: printed.uri });
  await shareReport({ childId: 'bia', title: 'Relatório ../Zé 06/01/2027', render: () => '<p>' });

  expect(printToFileAsync.mock.lastCall).toMatchObject([{ html: '<p>', width: 595, height: 842 }]);
  const [uri] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/\/exports\/bia\/Relatorio-Ze-06-01-2027\.pdf$/);
  expect(new File(uri).exists).toBe(true);
  await forgetExports('bia');
  expect(new File(uri).exists).toBe(false);
});

test('closing the print sheet is no failure, and any other rejection is', async () => {
  printAsync.mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));
  await expect(printPdf('file:///a.pdf')).resolves.toBeUndefined();
  printAsync.mockRejectedValueOnce(new Error('No print service'));
  await expect(printPdf('file:///a.pdf')).rejects.toThrow('No print service');
});
