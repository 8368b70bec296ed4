import { getNormalizedWords } from '../text/normalizeText.ts';
import { getPossibleStems, type Stemmer } from '../text/stemming.ts';

/**
 * Words that replace one another inside any name ("kukuruzni kruh", "juha od rajčice"). A name for
 * one particular food belongs in that food's aliases instead.
 */
const SYNONYM_GROUPS = `
  hleb kruh leb lebac; supa juha; čorba juha; paradajz rajčica pomidor domat; krompir krumpir kompir;
  pirinač riža oriz; pasulj grah; šargarepa mrkva morkov; pavlaka vrhnje; kupus zelje zelka;
  spanać špinat; cvekla cikla; karfiol cvetača; praziluk poriluk; boranija mahune buranija;
  pomorandža naranča narandža; kajsija marelica; sočivo leća; leblebija slanutak naut;
  pečurke gljive šampinjoni; tikva bundeva buča; patlidžan patliđan melancana; susam sezam;
  testenina tjestenina pasta makarone; kafa kava kahva; puter maslac buter; sirće ocat; so sol;
  sos umak preliv; džem pekmez marmelada; šnicla odrezak; ćufte ćofte ćoftinja polpete; sir sirenje;
  ovseni zobeni ovas zob; ćureći pureći ćuretina puretina; jagnjeći janjeći jagnjetina janjetina;
  pileći piletina pile pileški; svinjski svinjetina svinski; juneći junetina; goveđi govedina;
  teleći teletina teleški; tuna tunjevina; riba riblji; povrće povrtni; voće voćni; kuvan baren obaren skuvan;
  pečen ispečen zapečen rerna pećnica; pržen ispržen; pohovan pohan paniran; dinstan pirjan;
  roštilj grilovan gril žar; dimljen prodimljen; suv sušen; mleven samleven faširan; punjen filovan polnet;
  konzerva konzerviran; integralni celozrni; ražani raženi; heljda heljdin; kikiriki kikirikijev;
  nemastan nemasni obran light lajt; pica pizza; kola cola; koka coca; vanila vanilija; čia čija;
  kolač kolačić; jaje jajce; grudi prsa; file filet; ceđen isceđen; gaziran kisela; 2 dva; 3 tri; 4 četiri;
  prokelj prokulica; špargla šparoga; ribizla ribiz; urme datulje hurme;
  sač peka; ljuspice pahuljice; semenke seme koštice; lešnik lješnjak; džigerica jetra jetrica;
  krofna krafna; viršla hrenovka; kukuruz pčenka; torta tortica; keks keksić; slanina slaninica;
  paprika piperka; jabuka jabolko; orah orev; grožđe grozje;
  yogurt yoghurt; boiled cooked; roast roasted baked; donut doughnut
`;

const synonymsByStemmer = new WeakMap<Stemmer, Map<string, string[]>>();

function createSynonymTable(stemmer: Stemmer): Map<string, string[]> {
  const table = new Map<string, string[]>();
  for (const group of SYNONYM_GROUPS.split(';')) {
    const stemsByWord = getNormalizedWords(group).map((word) => getPossibleStems(word, stemmer));
    const groupStems = stemsByWord.flatMap((stems) => stems.slice(0, 1));
    for (const stem of stemsByWord.flat()) {
      table.set(stem, [...(table.get(stem) ?? []), ...groupStems]);
    }
  }
  return table;
}

/** Returns the stems of the synonyms of the word that has `stems`. */
export function getSynonymStems(stems: readonly string[], stemmer: Stemmer): string[] {
  const table = synonymsByStemmer.get(stemmer) ?? createSynonymTable(stemmer);
  synonymsByStemmer.set(stemmer, table);
  return [...new Set(stems.flatMap((stem) => table.get(stem) ?? []))];
}
