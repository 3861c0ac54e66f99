import type { Language } from '@/constants/languages';

/** `calculatorId` names the related calculator. The English text has at most 120 characters. */
export type DailyFact = { id: number; calculatorId: string; textByLang: Record<Language, string> };
