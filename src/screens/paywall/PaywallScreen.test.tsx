import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { pressButton, setAppState } from '../../../dev/testing/appSteps';
import { renderApp } from '../../../dev/testing/renderApp';
import { createFakeBilling } from '../../../dev/billing/fakeBilling';
import { NEW_USER_EMAIL, SUBSCRIBER_EMAIL } from '../../../dev/testLogins';

const TRIAL_LABEL = 'Probaj 7 dana besplatno';

async function renderPaywall(overrides = {}) {
  const billing = { ...createFakeBilling(async () => NEW_USER_EMAIL), ...overrides };
  await renderApp({ user: 'unsubscribed', services: { billing } });
  await screen.findByRole('button', { name: TRIAL_LABEL });
  return billing;
}

function getSubscriberEntitlement() {
  return createFakeBilling(async () => SUBSCRIBER_EMAIL).getEntitlement();
}

it('shows the saving that follows from the two prices', async () => {
  await renderPaywall();
  expect(screen.getByText('Ušteda 50%')).toBeOnTheScreen();
});

it('states the price after the trial beside the button', async () => {
  await renderPaywall();
  expect(screen.getByText(/^Zatim 3\.590 RSD godišnje\. Obnavlja se/)).toBeOnTheScreen();
});

it('accepts no second purchase while the store is answering', async () => {
  let finishPurchase;
  await renderPaywall({ buy: () => new Promise((resolve) => (finishPurchase = resolve)) });
  await pressButton(TRIAL_LABEL);
  expect(await screen.findByRole('button', { name: 'Čekamo prodavnicu…' })).toBeDisabled();
  await act(async () => finishPurchase({ status: 'cancelled' }));
});

it('closes after restoring a subscription', async () => {
  await renderPaywall({ restore: getSubscriberEntitlement });
  await pressButton('Već imam pretplatu');
  expect(await screen.findByText('Pretplata je aktivna')).toBeOnTheScreen();
});

it('shows a failed restore', async () => {
  await renderPaywall({ restore: () => Promise.reject(new Error('store failure')) });
  await pressButton('Već imam pretplatu');
  expect(await screen.findByText(/^Prodavnica nije dostupna/)).toBeOnTheScreen();
});

it('closes on foreground after a purchase made outside the app', async () => {
  AppState.addEventListener.mockClear();
  const billing = await renderPaywall();
  billing.getEntitlement = getSubscriberEntitlement;
  setAppState('active');
  expect(await screen.findByText('Pretplata je aktivna')).toBeOnTheScreen();
});
