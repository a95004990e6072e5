/** Words of the diagnostic beyond the shared pictures. The notation is in ../notation.ts. */
export const itemWords = `
  PI-lha:battery er-VI-lha:pea-pod bar-RA-ca:tent ben-GA-la:white-cane mos-QUI-to:mosquito
  bas-QUÈ-te:basketball CAR-ta:envelope POM-ba:dove ca-NÈ-ca:hot-beverage

  pa-NÈ-la FI-ta FI-la ME-sa ta-TU ca-FÉ RU-a bo-NÈ-ca pi-co-LÉ u-ru-BU MÉ-di-co SÁ-ba-do VEN-to FRA-ca
  ci-DA-de DO-ce ca-BE-lo es-CU-ro CÒ-po ma-CI-o CU-bo MÁ-gi-co GUI-a ti-GÈ-la Á-guia le-GU-me GUÈR-ra
  RE-de TOU-ro RI-co TÈR-ra CA-ra pa-RE-de MU-ro MAS-sa A-sa È-la OI AI EU UI PLAN-ta BRAN-co flo-RÈS-ta
  ci-GAR-ra gui-TAR-ra sa-CI ba-TI-da pi-TA-da FRU-ta PRI-ma cho-CA-lho bi-CHI-nho sor-RI-so fo-GUEI-ra
  cam-pe-ÃO lam-pi-ÃO ge-la-TI-na li-mo-NA-da fi-VÈ-la ta-PE-te NO-vo  pas-SA-do
`;

export const itemPseudowords = `
  MI-pa NU-fa VU-po DI-fo ta-FU-no da-PI-mo NUR-ta FIS-pa PLI-fo DRU-va bra-NI-po cla-MU-do
  ni-LHA-cho du-LHA-cho GUIS-sa QUIR-ra ci-BU-sa gi-MU-sa
`;
