import { OPEN_FOOD_FACTS } from '@/config/openFoodFacts';
import type { en } from '@/i18n/locales/en';

export interface Credit {
  name: string;
  /** The attribution that the licence asks for; it is not translated. */
  citation: string;
  usage: keyof (typeof en)['settings']['credits']['usage'];
  url: string;
  licence?: { name: string; url: string };
}

const APACHE = { name: 'Apache 2.0', url: 'https://www.apache.org/licenses/LICENSE-2.0' };
const MIT = { name: 'MIT', url: 'https://opensource.org/license/mit' };

const NUTRITION_CREDITS: Credit[] = [
  {
    name: 'Bundeslebensmittelschlüssel (BLS) 4.0',
    citation: 'Max Rubner-Institut (2025), DOI 10.25826/Data20251217-134202-0',
    usage: 'bls',
    url: 'https://doi.org/10.25826/Data20251217-134202-0',
    licence: { name: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
  },
  {
    name: 'Ciqual',
    citation:
      'Anses (2025), Table de composition nutritionnelle des aliments Ciqual, DOI 10.57745/RDMHWY',
    usage: 'ciqual',
    url: 'https://doi.org/10.57745/RDMHWY',
    licence: { name: 'Etalab 2.0', url: 'https://spdx.org/licenses/etalab-2.0.html' },
  },
  {
    name: 'USDA SR28, FNDDS',
    citation:
      'National Nutrient Database for Standard Reference, Release 28; Food and Nutrient Database for Dietary Studies',
    usage: 'usda',
    url: 'https://fdc.nal.usda.gov',
  },
  {
    ...OPEN_FOOD_FACTS,
    citation: '© Open Food Facts contributors',
    usage: 'openFoodFacts',
  },
  {
    name: 'Slavonski kulen',
    citation:
      'Karolyi, Physicochemical, hygienic and organoleptic characterization of Slavonian kulen',
    usage: 'publication',
    url: 'https://hrcak.srce.hr/clanak/120177',
  },
  {
    name: 'Istarski pršut',
    citation: 'istria-gourmet.com, Chemical composition of the Istrian ham',
    usage: 'publication',
    url: 'http://istria-gourmet.com/en/culinary-experiences/istrian-ham/abcs-of-the-istrian-ham/chemical-composition-of-the-istrian-ham',
  },
  {
    name: 'Galički kačkavalj',
    citation: 'Santa and Srbinovska (2014), Mljekarstvo 64(2)',
    usage: 'publication',
    url: 'https://docslib.org/doc/11038822/traditional-production-and-main-characteristics-of-galichki-kashkaval',
  },
];

const DESIGN_CREDITS: Credit[] = [
  {
    name: 'Fluent Emoji',
    citation: '© Microsoft Corporation',
    usage: 'illustrations',
    url: 'https://github.com/microsoft/fluentui-emoji',
    licence: MIT,
  },
  {
    name: 'Ionicons',
    citation: '© Ionic',
    usage: 'icons',
    url: 'https://github.com/ionic-team/ionicons',
    licence: MIT,
  },
  {
    name: 'Inter',
    citation: '© The Inter Project Authors',
    usage: 'font',
    url: 'https://github.com/rsms/inter',
    licence: { name: 'SIL OFL 1.1', url: 'https://openfontlicense.org' },
  },
];

const MODEL_CREDITS: Credit[] = [
  {
    name: 'PaddleOCR PP-OCRv4',
    citation: '© PaddlePaddle Authors; ONNX: Guten OCR',
    usage: 'ocr',
    url: 'https://github.com/PaddlePaddle/PaddleOCR',
    licence: APACHE,
  },
  {
    name: 'Tesseract OCR',
    citation: '© Tesseract OCR contributors',
    usage: 'cyrillicOcr',
    url: 'https://github.com/tesseract-ocr/tesseract',
    licence: APACHE,
  },
  {
    name: 'MobileNetV2',
    citation: 'Google; Infinite Red, NSFWJS',
    usage: 'photo',
    url: 'https://github.com/infinitered/nsfwjs',
    licence: MIT,
  },
];

export const CREDIT_SECTIONS = [
  { name: 'nutrition', credits: NUTRITION_CREDITS },
  { name: 'design', credits: DESIGN_CREDITS },
  { name: 'models', credits: MODEL_CREDITS },
] as const;
