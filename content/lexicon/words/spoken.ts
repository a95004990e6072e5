/** Words of spoken sentences that espeak-ng would misread. The notation is in ../notation.ts. */
export const spokenWords = `
  ba-RU-lho ba-ta-LHÃO bi-LHE-te es-CÒ-lhe es-pa-LHOU fa-LHAR fi-LHÒ-te fi-LHÒ-tes FO-lhas me-LHÒR
  mer-GU-lha mer-GU-lho mi-lha-RAL mo-LHA-do mo-LHAR MÒ-lhe mu-LHÈR Ò-lha o-LHAN-do o-LHAR o-LHA-vam Ò-lhe
  Ò-lhos o-LHOU o-RE-lhas TE-lhas VÈ-lha VÈ-lho ver-ME-lha ver-ME-lho SE-ca! con-SER-to! SO-pro!
  co-LHEU VÒL-ta! MÃE!
`;
