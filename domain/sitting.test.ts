import { quizItems } from '@/content/items';

import { drawForm, nextForm, sittingOf } from './sitting';

test('forms alternate from A, and an abandoned one does not count', () => {
  const [a, b] = ['A', 'B'].map((form) => ({ form, status: 'completed' }));
  expect([[], [a], [a, b], [a, { ...b, status: 'abandoned' }]].map(nextForm)).toEqual(['A', 'B', 'A', 'B']);
});

test('a retired item stays in an open assessment, and no form is drawn with an item short', () => {
  const ids = drawForm(quizItems, 'y1', 'A').map(({ id }) => id);
  const later = quizItems.map((item) => ({ ...item, retired: item.id === ids[3] }));
  expect(sittingOf(later, 'y1', ids).items.map(({ id }) => id)).toEqual(ids);
  expect(drawForm(later, 'y1', 'A')).toBeNull();
});
