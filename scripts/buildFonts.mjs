// Urbanist draws º and ª as plain letters ("1o ano"). In a copy without them, the system's font steps in.
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';

import subsetFont from 'subset-font';

const SOURCE = 'node_modules/@expo-google-fonts/urbanist';
const kept = Array.from({ length: 0x2300 }, (_, code) => String.fromCharCode(code))
  .join('')
  .replace(/[ºª]/g, '');

for (const weight of ['500Medium', '700Bold']) {
  const name = `Urbanist_${weight}.ttf`;
  writeFileSync(`assets/fonts/${name}`, await subsetFont(readFileSync(`${SOURCE}/${weight}/${name}`), kept));
}
copyFileSync(`${SOURCE}/LICENSE_FONT`, 'assets/fonts/OFL.txt');
