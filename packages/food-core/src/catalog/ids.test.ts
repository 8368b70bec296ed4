import { createFoodId, createProductId, createUuidV5 } from './ids.ts';

test('createUuidV5 matches the RFC 9562 test vector', () => {
  const dnsNamespace = '6ba7b810-9dad-11d1-80b4-00c04fd430c8';
  expect(createUuidV5('www.example.com', dnsNamespace)).toBe(
    '2ed6657d-e927-568b-95e1-2665a8aea6a2',
  );
});

test('keeps the IDs that diary entries refer to', () => {
  expect([createFoodId('cevapi'), createProductId('8600043000016')]).toEqual([
    'f344bf26-72d7-59e2-ae48-c4531bb7a030',
    '38bf5ec4-a421-569a-acb2-ab3ff672e290',
  ]);
});
