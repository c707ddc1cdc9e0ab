import { z } from 'zod';

import { countCharacters, normalizeText } from '../../utils/userText';

export const CODE_LENGTH = 6;
const MIN_NICKNAME_LENGTH = 3;
const MAX_NICKNAME_LENGTH = 20;

/** Catches typing mistakes only. The server decides which addresses it can send mail to. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export const emailFormSchema = z.object({ email: z.string().trim().regex(EMAIL_PATTERN) });

export const codeFormSchema = z.object({ code: z.string().length(CODE_LENGTH) });

export const nicknameFormSchema = z.object({
  nickname: z
    .string()
    .overwrite(normalizeText)
    .refine((nickname) => {
      const length = countCharacters(nickname);
      return length >= MIN_NICKNAME_LENGTH && length <= MAX_NICKNAME_LENGTH;
    }),
});

/** Keeps the digits of a typed or pasted code, such as `123 456`. */
export function extractCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
