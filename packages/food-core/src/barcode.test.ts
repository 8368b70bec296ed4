import {
  calculateCheckDigit,
  getInStoreItemCode,
  hasValidCheckDigit,
  normalizeBarcode,
} from './barcode.ts';

describe('calculateCheckDigit', () => {
  it.each([
    ['860150011571', 7],
    ['4008470', 1],
    ['03890001247', 2],
    ['800050003756', 0],
  ])('gives %s the digit %i', (digits, expected) => {
    expect(calculateCheckDigit(digits)).toBe(expected);
  });
});

describe('hasValidCheckDigit', () => {
  it.each(['8601500115717', '40084701', '038900012472', '04252614'])('accepts %s', (code) => {
    expect(hasValidCheckDigit(code)).toBe(true);
  });

  it.each(['8601500115718', '40084702', '038900012473', '04252615', '00000', ''])(
    'rejects "%s"',
    (code) => {
      expect(hasValidCheckDigit(code)).toBe(false);
    },
  );

  it('rejects every single-digit misread of an EAN-13', () => {
    const code = '8601500115717';
    const misreads = [...code].flatMap((digit, index) =>
      [...'0123456789'.replace(digit, '')].map(
        (wrongDigit) => code.slice(0, index) + wrongDigit + code.slice(index + 1),
      ),
    );
    expect(misreads.filter(hasValidCheckDigit)).toEqual([]);
  });
});

describe('normalizeBarcode', () => {
  it.each([
    ['an EAN-13', '8601500115717', '8601500115717'],
    ['an EAN-8', '40084701', '40084701'],
    ['a UPC-A', '031146262571', '0031146262571'],
    ['a UPC-A as EAN-13', '0031146262571', '0031146262571'],
    ['spaces and hyphens', ' 8 601500-115717\n', '8601500115717'],
    ['a wrong check digit', '8601500115718', '8601500115718'],
    ['a UPC-E whose sixth digit is 1', '04252614', '0042100005264'],
    ['a UPC-E whose sixth digit is 3', '01234531', '0012300000451'],
    ['a UPC-E whose sixth digit is 4', '01234543', '0012340000053'],
    ['a UPC-E whose sixth digit is 6', '01234565', '0012345000065'],
  ])('normalizes %s', (_, input, expected) => {
    expect(normalizeBarcode(input)).toBe(expected);
  });

  it.each(['', '1234567', '123456789', '86015001157170', '86015001157l7', '1.2345678'])(
    'returns null for "%s"',
    (input) => {
      expect(normalizeBarcode(input)).toBeNull();
    },
  );
});

describe('getInStoreItemCode', () => {
  it('returns the same digits for two weighings of one item', () => {
    expect(['2812345002506', '2812345004807'].map(getInStoreItemCode)).toEqual([
      '2812345',
      '2812345',
    ]);
  });

  it.each(['8601500115717', '20202866'])('returns null for the product code %s', (barcode) => {
    expect(getInStoreItemCode(barcode)).toBeNull();
  });
});
