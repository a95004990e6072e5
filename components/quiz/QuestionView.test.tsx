import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { QuestionView } from './QuestionView';

const ARARA = {
  kind: 'tiles',
  prompt: [{ text: 'arara', clip: 'arara.mp3' }],
  options: [...'ARARAL'].map((letter) => ({ value: letter, text: letter })),
  key: [...'ARARA'],
};

function show(onAnswer) {
  jest.useFakeTimers();
  render(<QuestionView allowsUnsure question={ARARA} seed="seed" onAnswer={onAnswer} />, {
    wrapper: GestureHandlerRootView,
  });
}

async function press(element) {
  fireEvent.press(element);
  await act(() => jest.advanceTimersByTimeAsync(500));
}

test('equal tiles are interchangeable, a tile can be taken back, and confirming twice answers once', async () => {
  const onAnswer = jest.fn();
  show(onAnswer);
  for (const letter of 'LARARA') await press(screen.getAllByTestId(`tile-${letter}`).at(-1));
  await press(screen.getByTestId('placed-L'));
  await press(screen.getByTestId('go'));
  await press(screen.getByTestId('go'));
  expect(onAnswer.mock.calls).toEqual([[{ values: ARARA.key }]]);
});

test('an answer that could not be saved stays selected, to be confirmed again', async () => {
  const onAnswer = jest.fn().mockRejectedValueOnce(new Error('The disk is full'));
  show(onAnswer);
  await press(screen.getByTestId('unsure'));
  await press(screen.getByTestId('go'));
  await press(screen.getByTestId('go'));
  expect(onAnswer.mock.calls).toEqual([[{ unsure: true }], [{ unsure: true }]]);
});
