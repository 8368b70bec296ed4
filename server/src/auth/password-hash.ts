import argon2 from 'argon2';

/** OWASP's recommended argon2id parameters; `memoryCost` is in KiB. */
const HASH_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Keyboards differ in whether "ć" is one code point or two, so passwords are normalized.
export function hashPassword(password: string): Promise<string> {
  return argon2.hash(password.normalize('NFKC'), HASH_OPTIONS);
}

/** Takes the same time without a `passwordHash`, so that timing does not reveal an account. */
export async function verifyPassword(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  if (passwordHash !== undefined) return argon2.verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
