import { expect, it, vi } from 'vitest';

const importEngine = vi.hoisted(() => vi.fn(() => ({})));
vi.mock('./label/label-reader.js', importEngine);
vi.mock('./photo/photo-classifier.js', importEngine);

it('imports no inference engine into the API process', async () => {
  await import('../app.module.js');
  expect(importEngine).not.toHaveBeenCalled();
});
