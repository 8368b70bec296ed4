export type RowKind =
  'energy' | 'fat' | 'saturates' | 'carbs' | 'sugars' | 'fibre' | 'protein' | 'salt' | 'other';

/**
 * Row names in lower case, without spaces or diacritics, as the recognizer returns them: the
 * languages of the former Yugoslavia first, then those of common imports.
 */
export const ROW_KEYWORDS: Record<RowKind, string> = {
  energy: 'energ енерг energij energetsk calories brennwert',
  fat: `masti mast masnoce mascobe масти мазнини fat totalfat fett fedt vet vetten lipides lipidos
    matieresgrasses grassi grasas grasimi tluszcz tuky zsir yndyre`,
  saturates: `zasicen nasicen masnekiseline заситен засићен маснекиселине saturat saturad satures
    saturi acidesgras acidigrassi gesattigt fettsauren verzadigd vetzuren nasycon nasyten telitett
    maettede mattat`,
  carbs: `ugljenihidrati ugljikohidrati ugljicnihidrati ogljikovi hidrat угљенихидрати хидрати
    јаглехидрати въглехидрати carbohydrate hydrat glucides carboidrati carbono weglowodany
    sacharidy`,
  sugars: `seceri sladkorji шећери шеќери захари sugar sucres zucker zuccheri azucares acucares
    suikers sukker socker cukry cukrok zaharuri`,
  fibre: `vlakna vlaknine влакна fibre fiber fibra ballaststoffe vezels blonnik vlaknina rost`,
  protein: `protein belancevine bjelancevine beljakovine протеини беланчевине белковини белтъци
    eiweiss eiweib eiwitten bialko bilkoviny bielkoviny feherje`,
  salt: 'so sol со сол salt sel sal sale salz zout sul sare natrij sodium natrium натријум',
  other: `polioli polyol полиоли skrob скроб starch amidon nezasicen незасићен insatur unsatur
    ungesattigt onverzadigd vitamin витамин kalcij calcium holesterol cholesterol`,
};

/** The recognizer has almost no Cyrillic, and returns these Latin letters in its place. */
export const CYRILLIC_LOOKALIKES: Record<string, string> = {
  а: 'a',
  б: 'b6o',
  в: 'b',
  г: 'rtz',
  д: 'anod',
  е: 'e',
  з: '3',
  и: 'hnumw',
  ј: 'j',
  к: 'kx',
  л: 'nat',
  љ: 'bh',
  м: 'm',
  н: 'h',
  о: 'o0',
  п: 'nt',
  р: 'p',
  с: 'c',
  т: 'trm',
  ћ: 'hb',
  ќ: 'k',
  у: 'y',
  х: 'x',
  ц: 'u',
  ч: 'y4u',
  ш: 'wu',
  ъ: 'b',
};
