import sharp from 'sharp';

export const LABEL_LANGUAGES = {
  'sr-Latn': [
    'Nutritivne vrednosti na',
    'Energetska vrednost',
    'Masti',
    'od kojih zasićene masne kiseline',
    'Ugljeni hidrati',
    'od kojih šećeri',
    'Proteini',
    'So',
  ],
  'sr-Cyrl': [
    'Хранљиве вредности на',
    'Енергија',
    'Масти',
    'од којих засићене масне киселине',
    'Угљени хидрати',
    'од којих шећери',
    'Беланчевине',
    'Со',
  ],
  hr: [
    'Hranjive vrijednosti na',
    'Energija',
    'Masti',
    'od kojih zasićene masne kiseline',
    'Ugljikohidrati',
    'od kojih šećeri',
    'Bjelančevine',
    'Sol',
  ],
  mk: [
    'Хранливи вредности на',
    'Енергија',
    'Масти',
    'од кои заситени масни киселини',
    'Јаглехидрати',
    'од кои шеќери',
    'Протеини',
    'Сол',
  ],
};
export type LabelLanguage = keyof typeof LABEL_LANGUAGES;

export const LABEL_LAYOUTS = [
  'table',
  'portionFirst',
  'portionLast',
  'runningText',
  'horizontal',
] as const;

export interface LabelDesign {
  language: LabelLanguage;
  layout: (typeof LABEL_LAYOUTS)[number];
  values: { kcal: number; proteinG: number; carbsG: number; fatG: number };
  basis: '100g' | '100ml';
  /** SVG attributes, such as `font-family="serif"`. */
  font: string;
  isUpperCase: boolean;
  rotationDegrees: number;
  blurSigma: number;
}

const PAGE = { width: 1300, height: 620, margin: 50, rowHeight: 60 };
const PORTION_GRAMS = 30;
const RUNNING_TEXT_LINE_LENGTH = 56;

function formatColumn({ values, basis, language }: LabelDesign, amount: number): string[] {
  const isCyrillic = language === 'mk';
  const formatGrams = (per100: number): string =>
    `${String(Math.round((per100 * amount) / 10) / 10).replace('.', ',')} ${isCyrillic ? 'г' : 'g'}`;
  const kcal = (values.kcal * amount) / 100;
  const { fatG, carbsG, proteinG } = values;
  return [
    basis === '100ml' ? `${amount} ${isCyrillic ? 'мл' : 'ml'}` : formatGrams(100),
    `${Math.round(kcal * 4.184)} kJ / ${Math.round(kcal)} kcal`,
    ...[fatG, fatG * 0.4, carbsG, carbsG * 0.3, proteinG, 0.9].map(formatGrams),
  ];
}

function drawText(text: string, x: number, row: number): string {
  return `<text x="${x}" y="${PAGE.margin + (row + 0.8) * PAGE.rowHeight}">${text}</text>`;
}

function wrapWords(text: string, lineLength: number): string[] {
  return text.match(new RegExp(`\\S.{0,${lineLength}}(?= |$)|\\S+`, 'g')) ?? [];
}

function drawContent(design: LabelDesign): string {
  const names = LABEL_LANGUAGES[design.language].map((name) =>
    design.isUpperCase ? name.toUpperCase() : name,
  );
  const per100 = formatColumn(design, 100);
  const portion = formatColumn(design, PORTION_GRAMS);
  if (design.layout === 'runningText') {
    const text = names.map((name, index) => `${name} ${per100[index]}`).join('; ');
    const lines = wrapWords(text, RUNNING_TEXT_LINE_LENGTH);
    return lines.map((line, row) => drawText(line, PAGE.margin, row)).join('');
  }
  if (design.layout === 'horizontal') {
    const cells = [1, 2, 4, 6].flatMap((index, column) => {
      const x = PAGE.margin + column * 300;
      return [
        ...wrapWords(names[index] ?? '', 10).map((line, row) => drawText(line, x, 1 + row * 0.6)),
        ...(per100[index] ?? '')
          .split(' / ')
          .map((line, row) => drawText(line, x, 2.6 + row * 0.6)),
      ];
    });
    return drawText(`${names[0]} ${per100[0]}`, PAGE.margin, 0) + cells.join('');
  }
  const columns = {
    table: [per100],
    portionFirst: [portion, per100],
    portionLast: [per100, portion],
  };
  const valueCells = columns[design.layout].flatMap((cells, column) =>
    cells.map((cell, row) => drawText(cell, 950 + column * 320, row)),
  );
  const rows = names.map((name, row) => {
    const y = PAGE.margin + (row + 1.1) * PAGE.rowHeight;
    return `${drawText(name, PAGE.margin, row)}<path d="M40 ${y}H1280" stroke="#444"/>`;
  });
  return `${rows.join('')}<g text-anchor="end">${valueCells.join('')}</g>`;
}

/** Renders a nutrition label as JPEG, with the fonts of this machine. */
export async function renderLabel(design: LabelDesign): Promise<Buffer> {
  const background = '#efe6cf';
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PAGE.width}" height="${PAGE.height}">
    <rect width="100%" height="100%" fill="${background}"/>
    <g fill="#2b2b33" font-size="29" ${design.font}>${drawContent(design)}</g></svg>`;
  return sharp(await sharp(Buffer.from(svg)).png().toBuffer())
    .rotate(design.rotationDegrees, { background })
    .blur(design.blurSigma)
    .jpeg({ quality: 60 })
    .toBuffer();
}
