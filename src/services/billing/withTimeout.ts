import { BillingError } from './billingService';

/** Neither store bounds the duration of its calls, and neither call can be aborted. */
export function withTimeout<Value>(request: Promise<Value>, timeoutMs: number): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new BillingError('timeout')), timeoutMs);
    void request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
