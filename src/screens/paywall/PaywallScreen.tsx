import type { ReactElement } from 'react';
import { Hero } from '@/components/Hero';

export function PaywallScreen(): ReactElement {
  return <Hero height={240} />;
}
