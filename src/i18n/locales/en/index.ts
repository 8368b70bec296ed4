import common from './common.json';
import auth from './auth.json';
import onboarding from './onboarding.json';
import today from './today.json';
import addFood from './addFood.json';
import portion from './portion.json';
import barcode from './barcode.json';
import foodForm from './foodForm.json';
import meals from './meals.json';
import progress from './progress.json';
import estimates from './estimates.json';
import paywall from './paywall.json';
import legal from './legal.json';
import settings from './settings.json';
import sync from './sync.json';

export const en = {
  common,
  auth,
  onboarding,
  today,
  addFood,
  portion,
  barcode,
  foodForm,
  meals,
  progress,
  estimates,
  paywall,
  legal,
  settings,
  sync,
};
