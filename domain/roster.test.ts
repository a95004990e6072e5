import { alphabetical, averageLevels, groupByClass } from './roster';

test('names sort as in a class register', () => {
  expect(alphabetical(['Zé', 'Turma 10', 'érica', 'Turma 2', 'Ana', 'Álvaro'], (name) => name)).toEqual([
    'Álvaro',
    'Ana',
    'érica',
    'Turma 2',
    'Turma 10',
    'Zé',
  ]);
});

test('a child whose class is gone is listed with those who have none', () => {
  const roster: any = {
    classes: [
      { id: 'b', name: '1º B' },
      { id: 'a', name: '1º A' },
    ],
    children: [
      { nickname: 'Davi', classId: 'gone' },
      { nickname: 'Caio', classId: 'b' },
      { nickname: 'Bia', classId: null },
    ],
  };
  expect(
    groupByClass(roster).map(({ group, children }) => [
      group?.name,
      children.map(({ nickname }) => nickname),
    ]),
  ).toEqual([
    ['1º A', []],
    ['1º B', ['Caio']],
    [undefined, ['Bia', 'Davi']],
  ]);
});

test('an average leaves out whoever was not assessed in that area', () => {
  const children: any = [
    { lastAssessment: { levels: { letters: 1 } } },
    { lastAssessment: { levels: { letters: 4, writing: 2 } } },
    { lastAssessment: null },
  ];
  expect(averageLevels(children)).toEqual(
    expect.arrayContaining([
      { areaKey: 'letters', assessed: 2, atFirstLevel: 1, average: 2.5 },
      { areaKey: 'writing', assessed: 1, atFirstLevel: 0, average: 2 },
      { areaKey: 'decoding', assessed: 0, atFirstLevel: 0, average: null },
    ]),
  );
});
