/** Every answer is a string: cents, basis points, a count, an ISO date, or option values joined by commas. */
import type { FormQuestion } from '@/api/generated/api.schemas';
import { formatDate } from '@/lib/dates';
import { formatCents } from '@/lib/money';
import { formatBasisPoints } from '@/lib/percent';
import { formatCount } from '@/lib/text';

export type Answers = Record<string, string>;

const OPTION_SEPARATOR = ',';

/** One answer as each kind of input holds it. An input changes only its own property. */
export interface AnswerValues {
  text: string | null;
  number: number | null;
  options: string[];
}

export function parseAnswer(answer: string): AnswerValues {
  return {
    text: answer || null,
    number: /^\d+$/.test(answer) ? Number(answer) : null,
    options: answer ? answer.split(OPTION_SEPARATOR) : [],
  };
}

export function serializeAnswer({ answerType }: FormQuestion, values: AnswerValues): string {
  switch (answerType) {
    case 'amount':
    case 'percent':
    case 'days':
    case 'years':
      return values.number === null ? '' : String(values.number);
    case 'multiple_choice':
      return values.options.join(OPTION_SEPARATOR);
    default:
      return values.text ?? '';
  }
}

export function describeAnswer({ answerType, options }: FormQuestion, answer: string): string {
  switch (answerType) {
    case 'text':
      return answer;
    case 'amount':
      return formatCents(Number(answer));
    case 'percent':
      return formatBasisPoints(Number(answer));
    case 'days':
      return formatCount(Number(answer), 'day');
    case 'years':
      return formatCount(Number(answer), 'year');
    case 'date':
      return formatDate(answer, 'weekdayMedium');
    default:
      return options
        .filter(({ value }) => parseAnswer(answer).options.includes(value))
        .map(({ label }) => label)
        .join(', ');
  }
}

/** Whether the form cannot be generated until someone answers `question`. */
export function lacksDefault(question: FormQuestion): boolean {
  return question.isRequired && question.defaultAnswer === '';
}
