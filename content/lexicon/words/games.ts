/** Words that only the games use. The notation is in ../notation.ts. */
export const gameWords = `
  FLAU-ta:flute tro-FÉU:trophy mi-cro-FO-ne:microphone PON-te:bridge-at-night ban-DEI-ra:triangular-flag
  gra-VA-ta:necktie BRU-xa:woman-mage PRÍN-ci-pe:prince pe-PI-no:cucumber man-TEI-ga:butter PÊS-se-go:peach
  FRAN-go:poultry-leg ca-ma-RÃO:shrimp la-GAR-to:lizard CON-cha:spiral-shell gi-ras-SÒL:sunflower
  TRE-vo:four-leaf-clover co-QUEI-ro:palm-tree mon-TA-nha:mountain pla-NE-ta:ringed-planet
  GLO-bo:globe-showing-americas FLÈ-cha:bow-and-arrow BLU-sa:womans-clothes PLA-ca:placard
  ser-RÒ-te:carpentry-saw cor-REN-te:chains ra-QUÈ-te:ping-pong di-NHEI-ro:dollar-banknote es-PON-ja:sponge
  MÁS-ca-ra:performing-arts pa-ti-NÈ-te:kick-scooter es-CU-do:shield es-PA-da:dagger co-ME-ta:comet
  ja-va-LI:boar pre-GUI-ça:sloth ca-BA-na:hut BU-le:teapot com-pu-ta-DOR:laptop bom-BEI-ro:firefighter
  trom-PÈ-te:trumpet U-nha:nail-polish hos-pi-TAL:hospital io-IÔ:yo-yo NÈ-ve:snowflake NÓ:knot

  ma-MÃO re-PO-lho bo-LI-nha pre-si-DEN-te ca-sa-MEN-to CÒ-la MA-te LEI-a CA-da PI-no MEN-ta se-MEI-a
  no-VÈ-la li-MÃO fo-FÒ-ca sa-PÉ em-BA-la re-BÒ-la cui-DA-do SAL-to NÒ-ve ca-SA-do bo-CA-do car-TA-da ba-LA-da
  MÒ-la FI-ca VI-la LA-va SO-no SA-co LU-ta BÈ-la MO-lho PO-vo GA-lho FI-lha PO-ço RON-da PU-nha CA-va TA-la
  LA-ma MA-ca CA-bo TÒ-ga TÈ-la JO-go GRA-to BRÒ-ta CIS-ne al-FA-ce ci-NE-ma CE-do va-CI-na GE-ma GEN-te
  PÁ-gi-na ge-LA-do FI-go gi-BI ge-LÈI-a BUR-ro prin-CE-sa pa-ra-FU-so VA-so MÚ-si-ca BÚS-so-la san-FO-na
`;

export const gamePseudowords = `
  BU-vo LE-po ZU-ta NI-ba TE-fo JO-ma va-DU-po mo-LI-fa TRU-bo PLON-ca ZUR-po GRE-fo DAS-mo BLI-to fro-NÈL
  CRUS-pa flom-PA-ta zim-BRA-lo tran-CU-fo plin-CHA-do bor-LIN-fa es-CRUN-fo dra-LHIM nham-PRÈ-co guer-RA-po
  ques-SA-lo cir-RU-no ge-SA-lho chor-RI-fo nha-SU-co gui-NHO-fo la-ÇUR-ro
`;
