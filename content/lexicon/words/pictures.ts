/** Nouns whose picture a child names one way, with no help. The notation is in ../notation.ts. */
export const clearPictures = `
  a-BE-lha:honeybee a-RA-nha:spider ba-LEI-a:spouting-whale bor-bo-LE-ta:butterfly ca-CHOR-ro:dog
  ca-ME-lo:two-hump-camel can-gu-RU:kangaroo ca-VA-lo:horse CÒ-bra:snake co-E-lho:rabbit co-RU-ja:owl
  di-nos-SAU-ro:sauropod e-le-FAN-te:elephant es-QUI-lo:chipmunk FÒ-ca:seal for-MI-ga:ant GA-to:cat
  gi-RA-fa:giraffe gol-FI-nho:dolphin hi-po-PÓ-ta-mo:hippopotamus ja-ca-RÉ:crocodile
  jo-a-NI-nha:lady-beetle le-ÃO:lion ma-CA-co:monkey mi-NHÒ-ca:worm mor-CE-go:bat o-VE-lha:ewe
  PA-to:duck pa-VÃO:peacock PEI-xe:fish pin-GÜIM:penguin POL-vo:octopus POR-co:pig RA-to:rat SA-po:frog
  tar-ta-RU-ga:turtle tu-ba-RÃO:shark UR-so:bear VA-ca:cow ZE-bra:zebra dra-GÃO:dragon ba-RA-ta:cockroach

  a-ba-CA-te:avocado a-ba-ca-XI:pineapple ba-NA-na:banana ba-TA-ta:potato BO-lo:birthday-cake
  ce-BO-la:onion ce-NOU-ra:carrot cho-co-LA-te:chocolate-bar CO-co:coconut ma-ÇÃ:red-apple
  me-lan-CI-a:watermelon MI-lho:ear-of-corn mo-RAN-go:strawberry O-vo:egg PÃO:bread PE-ra!:pear
  pi-PÒ-ca:popcorn pi-ru-LI-to:lollipop QUEI-jo:cheese-wedge sor-VE-te:soft-ice-cream to-MA-te:tomato
  U-va:grapes pi-MEN-ta:hot-pepper GE-lo:ice

  a-NÈL:ring BÒ-la:soccer-ball bo-NÉ:billed-cap BÒ-ta:womans-boot BOL-sa:handbag ca-DEI-ra:chair
  ca-de-A-do:locked CAI-xa:package CAL-ça:jeans CA-ma:bed ca-NE-ta:pen CA-sa:house cas-TÈ-lo:castle
  cha-PÉU:womans-hat CHA-ve:key co-LHÈR:spoon co-RO-a:crown DA-do:game-die es-CA-da:ladder
  es-CO-va:toothbrush es-PE-lho:mirror FA-ca:kitchen-knife ja-NÈ-la:window LÁ-pis:pencil
  LÂM-pa-da:light-bulb LI-vro:open-book LU-va:gloves MA-la:luggage ma-ma-DEI-ra:baby-bottle
  mar-TÈ-lo:hammer MEI-a:socks mo-CHI-la:backpack Ó-cu-los:glasses PÒR-ta:door pre-SEN-te:wrapped-gift
  re-LÓ-gio:alarm-clock RÉ-gua:straight-ruler ro-BÔ:robot SI-no:bell so-FÁ:couch-and-lamp tam-BOR:drum
  te-le-FO-ne:telephone te-SOU-ra:scissors vas-SOU-ra:broom VÈ-la:candle ves-TI-do:dress BAL-de:bucket
  chu-VEI-ro:shower ma-CHA-do:axe RÁ-dio:radio ba-TOM:lipstick

  a-vi-ÃO:airplane bi-ci-CLÈ-ta:bicycle ca-mi-NHÃO:delivery-truck CAR-ro:automobile fo-GUE-te:rocket
  MÒ-to:motorcycle Ô-ni-bus:bus tra-TOR:tractor TREM:locomotive

  ÁR-vo-re:deciduous-tree es-TRE-la:star FLOR:tulip FO-go:fire FO-lha:leaf-fluttering-in-wind
  LU-a:crescent-moon SÒL:sun PÈ-dra:rock vul-CÃO:volcano co-gu-MÈ-lo:mushroom co-ra-ÇÃO:red-heart

  BO-ca:mouth DEN-te:tooth LÍN-gua:tongue na-RIZ:nose O-lho:eye o-RE-lha:ear OS-so:bone PÉ:foot
  pa-LHA-ço:clown-face fan-TAS-ma:ghost FA-da:woman-fairy se-REI-a:mermaid u-ni-CÓR-nio:unicorn
`;

/** Nouns whose picture has a second name (galo or galinha), so a voice or a text must name it. */
export const namedPictures = `
  ga-LI-nha:chicken GA-lo:rooster LO-bo:wolf ra-PO-sa:fox TI-gre:tiger ON-ça:leopard BÒ-de:goat BOI:ox
  PAN-da:panda pin-TI-nho:baby-chick pa-pa-GAI-o:parrot ca-ra-CÒL:snail ca-ran-GUE-jo:crab
  pe-RU:turkey MOS-ca:fly GRI-lo:cricket go-RI-la:gorilla NI-nho:nest-with-eggs PE-na:feather
  TEI-a:spider-web pas-sa-RI-nho:bird

  la-RAN-ja:tangerine BA-la:candy LEI-te:glass-of-milk pu-DIM:custard MAN-ga:mango ce-RE-ja:cherries
  ar-ROZ:cooked-rice fei-JÃO:beans MÈL:honey-pot A-lho:garlic SU-co:beverage-box SO-pa:pot-of-food
  sa-LA-da:green-salad me-LÃO:melon SAL:salt

  ba-LÃO:balloon sa-PA-to:mans-shoe TÊ-nis:running-shoe chi-NÈ-lo:thong-sandal CES-ta:basket LA-ço:ribbon
  RÒ-da:wheel Í-mã:magnet XÍ-ca-ra:hot-beverage LA-ta:canned-food LI-xo:wastebasket sa-BÃO:soap
  MA-pa:world-map LU-pa:magnifying-glass-tilted-left PÒ-te:jar ti-JO-lo:brick ca-SA-co:coat
  ca-MI-sa:t-shirt me-DA-lha:sports-medal jor-NAL:newspaper LI-nha:thread a-GU-lha:sewing-needle
  PRA-to:fork-and-knife-with-plate ca-DÈR-no:notebook pin-CÈL:paintbrush PÁ:shovel

  BAR-co:sailboat na-VI-o:ship ca-NO-a:canoe i-GRE-ja:church es-CÒ-la:school I-lha:desert-island
  CHU-va:cloud-with-rain NU-vem:cloud RAI-o:high-voltage RÒ-sa:rose ON-da:water-wave GO-ta:droplet
  PRAI-a:beach-with-umbrella CIR-co:circus-tent

  MÃO:raised-hand DE-do:index-pointing-up PÈR-na:leg be-BÊ:baby me-NI-no:boy me-NI-na:girl
  vo-VÓ:old-woman vo-VÔ:old-man
`;
