import { fillFields, pressButton, selectTab } from './appSteps';

/** Opens a tab of Add Food for lunch, from Today. */
export async function openMethod(name: string) {
  await pressButton('Dodaj u ručak');
  await selectTab(name);
}

export async function submitText() {
  await openMethod('Tekst');
  await fillFields({ 'Šta ste jeli?': 'piletina sa pirinčem' });
  await pressButton('Proceni obrok');
}

export async function capturePhoto() {
  await openMethod('Slika');
  await pressButton('Slikaj');
}

export async function captureLabel() {
  await openMethod('Deklaracija');
  await pressButton('Slikaj');
}
