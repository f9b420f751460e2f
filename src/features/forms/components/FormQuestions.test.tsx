import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { FormQuestion } from '@/api/generated/api.schemas';
import { buildQuestion } from '@test/factories/forms';
import { renderScreen } from '@test/render';

import { FormQuestions } from './FormQuestions';

const SURVEY_DAYS = buildQuestion({
  key: 'survey_days',
  label: 'Days until the survey',
  answerType: 'days',
  defaultAnswer: '10',
});
const OPTIONS = [
  { value: 'solar', label: 'Solar panels' },
  { value: 'alarm', label: 'Alarm' },
];

function renderQuestions(questions: FormQuestion[], answers = {}, marksUnanswered = false) {
  const onChange = jest.fn();
  const questionnaire = { formTitles: ['Offer to Purchase'], questions };
  renderScreen(<FormQuestions {...{ questionnaire, answers, onChange, marksUnanswered }} />);
  return onChange;
}

it('renders nothing when no form applies', () => {
  renderScreen(
    <FormQuestions questionnaire={{ formTitles: [], questions: [] }} answers={{}} onChange={jest.fn()} />,
  );

  expect(screen.queryByRole('heading')).toBeNull();
});

it.each([
  ['text', 'Badger Title', 'Badger Title'],
  ['amount', '1,500.50', '150050'],
  ['percent', '1.5', '150'],
  ['days', '12', '12'],
] as const)('stores a typed %s as the server expects it', (answerType, typedText, expectedAnswer) => {
  const onChange = renderQuestions([buildQuestion({ answerType })], { other: 'kept' });

  fireEvent.changeText(screen.getByLabelText('Where is the closing?'), typedText);

  expect(onChange).toHaveBeenLastCalledWith({ other: 'kept', closing_location: expectedAnswer });
});

it('adds a chosen option to those already chosen', async () => {
  const question = buildQuestion({ key: 'systems', answerType: 'multiple_choice', options: OPTIONS });
  const onChange = renderQuestions([question], { systems: 'solar' });

  await userEvent.press(screen.getByRole('checkbox', { name: 'Alarm' }));

  expect(onChange).toHaveBeenLastCalledWith({ systems: 'solar,alarm' });
});

it('changes no answer just by being shown', () => {
  expect(renderQuestions([buildQuestion({ error: 'Check this.' }), SURVEY_DAYS])).not.toHaveBeenCalled();
});

it('keeps a question with a default out of the way', () => {
  renderQuestions([SURVEY_DAYS]);

  expect(screen.queryByText('Days until the survey')).toBeNull();
});

it('lets the agent change a default', async () => {
  const onChange = renderQuestions([SURVEY_DAYS]);

  await userEvent.press(screen.getByText('1 more blank'));
  await userEvent.press(screen.getByText('10 days'));
  fireEvent.changeText(screen.getByLabelText('Days until the survey'), '7');

  expect(onChange).toHaveBeenLastCalledWith({ survey_days: '7' });
});

it('shows a default that the server refuses without being opened', () => {
  renderQuestions([{ ...SURVEY_DAYS, error: 'The survey would arrive too late.' }]);

  expect(screen.getByText('The survey would arrive too late.')).toBeVisible();
});

it('marks an unanswered question when asked to', async () => {
  renderQuestions([buildQuestion()], {}, true);

  expect(await screen.findByText('The form needs this.')).toBeVisible();
});
