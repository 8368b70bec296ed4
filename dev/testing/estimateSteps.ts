import { fireEvent, screen } from '@testing-library/react-native';
import { fillFields, pressButton } from './foodSteps';

export async function selectMethod(name: string) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

/** Opens a tab of Add Food for lunch, from Today. */
export async function openMethod(name: string) {
  await pressButton('Dodaj u ručak');
  await selectMethod(name);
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

export function selectYesterday() {
  fireEvent.press(screen.getByRole('radio', { name: 'Subota, 9. januar' }));
}
