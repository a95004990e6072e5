import { songs } from '.';
import { scoreOf } from '../../music';
import { setToMusic } from './melody';

describe('setting a line to music', () => {
  test('joins words on one note, sings no dash, and starts a pickup before the beat', () => {
    expect(setToMusic('— O sa-po_a-zul!', 'G3 | C4 F#4 Bb4:1.5', 2)).toEqual([
      { text: '— O ', pitch: 55, start: -1, end: 0 },
      { text: 'sa', pitch: 60, start: 0, end: 1 },
      { text: 'po a', pitch: 66, start: 1, end: 2 },
      { text: 'zul!', pitch: 70, start: 2, end: 3.5 },
    ]);
  });

  test.each([
    ['o sa-po', '"sa" is off the beat'],
    ['tam-bor, sim', '"bor," is off the beat'],
    ['le-ão bom', '"ão" is off the beat'],
    ['já can-tam', '"can" is off the beat'],
    ['um lá-pis', '"lá" is off the beat'],
    ['sa-po', '2 syllables for 3 notes'],
  ])('refuses "%s"', (line, cause) => {
    expect(() => setToMusic(line, 'C4 D4 E4', 2)).toThrow(cause);
  });
});

describe.each(songs)('$id', ({ content }) => {
  const [lead, , harmony] = scoreOf(content.music);
  const syllables = content.lines.flatMap((line) => line.syllables);

  test('each syllable lights up with its note, one at a time', () => {
    const times = (list) => list.flatMap(({ startMs, endMs }) => [startMs, endMs]);
    expect(times(syllables)).toEqual(times(lead.notes.slice(-syllables.length)));
    expect(times(lead.notes)).toEqual(times(lead.notes).sort((a, b) => a - b));
  });

  test("the tune stays in a child's range, and each line ends on a note of its chord", () => {
    expect(lead.notes.filter(({ pitch }) => pitch < 60 || pitch > 76)).toEqual([]);
    const clashes = content.lines.filter((line) => {
      const { pitch, startMs } = lead.notes.find((note) => note.startMs === line.syllables.at(-1).startMs);
      const chord = harmony.notes.filter(({ endMs }) => endMs > startMs).slice(0, 3);
      return chord.every((tone) => tone.pitch % 12 !== pitch % 12);
    });
    expect(clashes.map(({ speech }) => speech.text)).toEqual([]);
  });
});
