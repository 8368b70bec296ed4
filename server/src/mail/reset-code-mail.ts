import type { MailContent } from './mail.service.js';

export const LANGUAGES = ['sr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export function createResetCodeMail(
  language: Language,
  code: string,
  lifetimeMinutes: number,
): MailContent {
  switch (language) {
    case 'sr':
      return {
        subject: 'Tanjir: kod za promenu lozinke',
        text: [
          'Unesite ovaj kod u aplikaciju Tanjir da biste postavili novu lozinku:',
          code,
          `Kod važi ${lifetimeMinutes} minuta i može se iskoristiti samo jednom.`,
          'Ako niste tražili promenu lozinke, zanemarite ovu poruku. Vaša lozinka ostaje ista.',
        ].join('\n\n'),
      };
    case 'en':
      return {
        subject: 'Tanjir: your password reset code',
        text: [
          'Enter this code in the Tanjir app to set a new password:',
          code,
          `The code is valid for ${lifetimeMinutes} minutes and works only once.`,
          'If you did not ask to reset your password, ignore this message. Your password stays the same.',
        ].join('\n\n'),
      };
  }
}
