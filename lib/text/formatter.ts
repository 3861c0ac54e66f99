import type { i18n as I18n } from 'i18next';
import { formatDate, formatTime } from '@/lib/dates/format-date';
import { Decimal } from '@/lib/numbers/decimal';
import {
  formatMoney,
  formatNumber,
  getMoneyPrecision,
  localizeDecimalSeparator,
} from '@/lib/numbers/format-number';
import { getNumberSymbols, NO_BREAK_SPACE } from '@/lib/numbers/number-symbols';
import type {
  DisplayText,
  DurationOutput,
  MessageParameters,
  NumberOutput,
  OutputValue,
} from './display-text';
import { formatClockDuration, splitIntoHoursAndMinutes, splitIntoLargestUnits } from './split-duration';

/** A run of formatted text; a large value draws its unit runs smaller. */
export type TextSegment = { text: string; isUnit: boolean };

/** Turns locale-neutral values into text. Screens, cards, History and the exports all use it. */
export type Formatter = {
  locale: string;
  currencyCode: string;
  formatText: (text: DisplayText) => string;
  formatSegments: (text: DisplayText) => TextSegment[];
  /** Resolves `key` as a Message does. */
  translate: (key: string) => string;
  hasTranslation: (key: string, count?: number) => boolean;
};

type FormatterOptions = {
  i18n: I18n;
  locale: string;
  currencyCode: string;
  /** Tried in order before calculator.json, such as "finance:loan-payment.". */
  keyPrefixes?: string[];
};

/** Texts without parameters. A list row looks up several, and an i18next lookup is slow. */
const cachedTextsByI18n = new WeakMap<I18n, Map<string, string>>();

const createValueSegment = (text: string): TextSegment => ({ text, isUnit: false });

/** Japanese writes its counters and units directly after the number. */
function createUnitSegment(unitText: string, space: string): TextSegment {
  return { text: /^[\u3040-\u9FFF]/.test(unitText) ? unitText : space + unitText, isUnit: true };
}

/** In a decimal-comma locale, a semicolon takes over as the separator: "x = 1,5; x = 2". */
function localizeNumberList(text: string, locale: string): string {
  const usesDecimalComma = getNumberSymbols(locale).decimalSeparator === ',';
  return localizeDecimalSeparator(usesDecimalComma ? text.replaceAll(', ', '; ') : text, locale);
}

/** "6%" is written without a space in these languages, and "30°" in all. */
const LANGUAGES_WITHOUT_PERCENT_SPACE = ['en', 'it', 'ja', 'pt'];
const ATTACHED_SYMBOL_PATTERN = /^[°′″]$/;

export function createFormatter(options: FormatterOptions): Formatter {
  const { i18n, locale, currencyCode, keyPrefixes = [] } = options;
  const cachedTexts = cachedTextsByI18n.get(i18n) ?? new Map<string, string>();
  cachedTextsByI18n.set(i18n, cachedTexts);

  function getCandidateKeys(key: string): string[] {
    return key.includes(':') ? [key] : [...keyPrefixes, 'calculator:'].map((prefix) => prefix + key);
  }

  function translate(key: string): string {
    const cacheKey = `${keyPrefixes[0]} ${key}`;
    const text = cachedTexts.get(cacheKey) ?? formatMessage(key, {});
    cachedTexts.set(cacheKey, text);
    return text;
  }

  function formatMessage(key: string, parameters: MessageParameters): string {
    const replace = Object.fromEntries(
      Object.entries(parameters).map(([name, value]) => [
        name,
        typeof value === 'object' ? formatText(value) : value,
      ]),
    );
    const count = typeof parameters.count === 'number' ? parameters.count : undefined;
    // A stored result can name a unit or verdict that this version lacks; its id is the last resort.
    const defaultValue = key.slice(key.lastIndexOf('.') + 1);
    return i18n.t(getCandidateKeys(key), { count, replace, defaultValue });
  }

  function formatNumberSegments(output: NumberOutput): TextSegment[] {
    const text = formatNumber(output.value, locale, output);
    const isPositive = !text.startsWith('−') && /[1-9]/.test(text);
    const value = createValueSegment(output.isSigned && isPositive ? `+${text}` : text);
    if (output.unit === undefined) return [value];

    const symbol = translate(`units:symbols.${output.unit}`);
    const isAttached =
      ATTACHED_SYMBOL_PATTERN.test(symbol) ||
      (output.unit === 'percent' && LANGUAGES_WITHOUT_PERCENT_SPACE.includes(i18n.language));
    return [value, isAttached ? createValueSegment(symbol) : createUnitSegment(symbol, NO_BREAK_SPACE)];
  }

  function formatDurationSegments({ value, format, isSigned }: DurationOutput): TextSegment[] {
    const seconds = new Decimal(value);
    const positiveSign = isSigned && !seconds.isZero() ? '+' : '';
    const sign = createValueSegment(seconds.lessThan(0) ? '−' : positiveSign);
    if (format === 'clock') return [sign, createValueSegment(formatClockDuration(seconds.abs()))];
    const splitDuration = format === 'hoursMinutes' ? splitIntoHoursAndMinutes : splitIntoLargestUnits;
    return [sign, ...formatSegments({ type: 'list', items: splitDuration(seconds.abs()), separator: ' ' })];
  }

  function formatValueSegments(output: OutputValue): TextSegment[] {
    switch (output.type) {
      case 'number':
        return formatNumberSegments(output);
      case 'duration':
        return formatDurationSegments(output);
      case 'money': {
        const precision = getMoneyPrecision(output);
        return [
          createValueSegment(
            formatMoney(output.value, locale, output.currencyCode ?? currencyCode, precision),
          ),
        ];
      }
      case 'date':
        return [createValueSegment(formatDate(output.value, locale, output.style))];
      case 'time':
        return [createValueSegment(formatTime(output.value, locale))];
      case 'text':
        return [
          createValueSegment(
            output.hasDecimalPoints ? localizeNumberList(output.value, locale) : output.value,
          ),
        ];
      case 'verdict':
        return [createValueSegment(translate(`verdicts.${output.value}`))];
    }
  }

  function formatSegments(text: DisplayText): TextSegment[] {
    if (text.type === 'message') {
      return [
        createValueSegment(text.parameters ? formatMessage(text.key, text.parameters) : translate(text.key)),
      ];
    }
    if (text.type === 'list') {
      return text.items.flatMap((item, index) =>
        index === 0 ? formatSegments(item) : [createValueSegment(text.separator), ...formatSegments(item)],
      );
    }
    if (text.display) return formatSegments(text.display);

    const segments = formatValueSegments(text);
    if (text.unitLabel === undefined) return segments;
    const count = Math.abs(Number(text.value));
    const label = formatMessage(`unitLabels.${text.unitLabel}`, Number.isFinite(count) ? { count } : {});
    return [...segments, createUnitSegment(label, ' ')];
  }

  function formatText(text: DisplayText): string {
    return formatSegments(text)
      .map((segment) => segment.text)
      .join('');
  }

  return {
    locale,
    currencyCode,
    formatText,
    formatSegments,
    translate,
    hasTranslation: (key, count) => i18n.exists(getCandidateKeys(key), { count }),
  };
}
