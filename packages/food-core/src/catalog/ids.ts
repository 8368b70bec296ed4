import { createHash } from 'node:crypto';

/** Diary entries store food IDs, so a change of either namespace orphans them. */
const FOOD_NAMESPACE = '6f1c0b52-8a3e-4d57-9b1f-2c7e5a94d310';
const PRODUCT_NAMESPACE = 'c4a7e9d8-35b6-4f02-8e61-7d0b93f2a5c4';

/** Returns the RFC 9562 version 5 UUID of `name`. */
export function createUuidV5(name: string, namespace: string): string {
  const bytes = createHash('sha1')
    .update(Buffer.from(namespace.replaceAll('-', ''), 'hex'))
    .update(name, 'utf8')
    .digest();
  bytes.writeUInt8((bytes.readUInt8(6) & 0x0f) | 0x50, 6);
  bytes.writeUInt8((bytes.readUInt8(8) & 0x3f) | 0x80, 8);
  return bytes.toString('hex', 0, 16).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

export function createFoodId(slug: string): string {
  return createUuidV5(slug, FOOD_NAMESPACE);
}

export function createProductId(normalizedBarcode: string): string {
  return createUuidV5(normalizedBarcode, PRODUCT_NAMESPACE);
}
