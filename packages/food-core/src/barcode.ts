const BARCODE_PATTERN = /^(\d{8}|\d{12}|\d{13})$/;
const EAN_13_LENGTH = 13;
/** An in-store code is a 2-digit prefix, 5 item digits, 5 weight or price digits and a check digit. */
const IN_STORE_ITEM_LENGTH = 7;

export function isBarcodeFormat(code: string): boolean {
  return BARCODE_PATTERN.test(code);
}

/** Returns the GS1 check digit for `digits`, which excludes the check digit. */
export function calculateCheckDigit(digits: string): number {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return (10 - (weightedSum % 10)) % 10;
}

function matchesCheckDigit(code: string): boolean {
  return calculateCheckDigit(code.slice(0, -1)) === Number(code.slice(-1));
}

function expandUpcEDigits(digits: string): string {
  const lastDigit = Number(digits[5]);
  if (lastDigit <= 2) return `${digits.slice(0, 2)}${lastDigit}0000${digits.slice(2, 5)}`;
  if (lastDigit === 3) return `${digits.slice(0, 3)}00000${digits.slice(3, 5)}`;
  if (lastDigit === 4) return `${digits.slice(0, 4)}00000${digits.slice(4, 5)}`;
  return `${digits.slice(0, 5)}0000${lastDigit}`;
}

/** Returns the UPC-A form of a valid 8-digit UPC-E `code`, or null for any other code. */
function expandUpcE(code: string): string | null {
  if (!/^0\d{7}$/.test(code)) return null;
  const upcA = `0${expandUpcEDigits(code.slice(1, 7))}${code.slice(7)}`;
  return matchesCheckDigit(upcA) ? upcA : null;
}

export function hasValidCheckDigit(code: string): boolean {
  return isBarcodeFormat(code) && (matchesCheckDigit(code) || expandUpcE(code) !== null);
}

/**
 * Returns the one form in which a product's code is stored: UPC-A and UPC-E become EAN-13, and
 * EAN-8 keeps its 8 digits. Spaces and hyphens are ignored. Returns null for a malformed `input`.
 */
export function normalizeBarcode(input: string): string | null {
  const code = input.replace(/[\s-]/g, '');
  if (!isBarcodeFormat(code)) return null;
  const expandedCode = expandUpcE(code) ?? code;
  return expandedCode.length === 8 ? expandedCode : expandedCode.padStart(EAN_13_LENGTH, '0');
}

/** Returns the digits that identify the item in a scale's in-store `barcode`, otherwise null. */
export function getInStoreItemCode(barcode: string): string | null {
  const isInStoreCode = barcode.length === EAN_13_LENGTH && barcode.startsWith('2');
  return isInStoreCode ? barcode.slice(0, IN_STORE_ITEM_LENGTH) : null;
}
