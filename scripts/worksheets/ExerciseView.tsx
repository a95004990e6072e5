import type { Face, Stimulus } from '@/types/question.types';

import type { Exercise } from './exercises';
import { Picture, Pictures } from './Picture';

const LONGEST_BESIDE_CARDS = 12;
const LETTERS_TO_TRACE = 5;

function Writing({ text, cursive }: { text: string; cursive?: true }) {
  return (
    <span className={`${cursive ? 'cursive' : 'print'} ${text.length <= 3 ? 'large' : ''}`}>{text}</span>
  );
}

function FaceView({ face: { picture, dots, text, cursive } }: { face: Face }) {
  return (
    <>
      {picture && <Picture of={picture} />}
      {dots && (
        <span className="dots">
          {Array.from({ length: dots }, (_, index) => (
            <i key={index} />
          ))}
        </span>
      )}
      {text && <Writing text={text} cursive={cursive} />}
    </>
  );
}

function Cards({ faces, boxed }: { faces: Face[]; boxed?: boolean }) {
  return (
    <div className="cards">
      {faces.map((face, index) => (
        <div key={index} className="card">
          {boxed && <span className="box" />}
          <FaceView face={face} />
        </div>
      ))}
    </div>
  );
}

function StimulusView({ stimulus: { pictures, text, cursive } }: { stimulus: Stimulus }) {
  return (
    <div className={text && text.length > LONGEST_BESIDE_CARDS ? 'passage' : 'stimulus'}>
      {pictures && <Pictures of={pictures} />}
      {text && <Writing text={text} cursive={cursive} />}
    </div>
  );
}

function TraceLine({ letters }: { letters: string }) {
  const copies = Math.max(1, Math.floor(LETTERS_TO_TRACE / letters.length));
  return (
    <div className="ruled">
      <span>{letters}</span>
      {Array.from({ length: copies }, (_, index) => (
        <span key={index} className="faint">
          {letters}
        </span>
      ))}
    </div>
  );
}

function Work({ exercise: { round, task, options } }: { exercise: Exercise }) {
  if (round.kind === 'trace') return <TraceLine letters={round.letters} />;
  if (round.kind === 'choice' || (task !== 'fillIn' && task !== 'write'))
    return <Cards faces={options} boxed={task !== 'circle'} />;
  // Every gap has room for the longest tile, so its width gives nothing away.
  const width = `${7 + 3.2 * Math.max(...options.map(({ value }) => value.length))}mm`;
  return (
    <div className="work">
      <Cards faces={options} />
      {round.frame ? (
        <div className="frame">
          {round.frame.map((part, index) =>
            part === null ? (
              <span key={index} className="gap" style={{ width }} />
            ) : (
              <span key={index}>{part}</span>
            ),
          )}
        </div>
      ) : (
        <div className="line" />
      )}
    </div>
  );
}

export function ExerciseView({ exercise }: { exercise: Exercise }) {
  const { number, round, task } = exercise;
  return (
    <div className={`exercise ${task}`}>
      <span className="badge">{number}</span>
      <div className="body">
        {round.stimulus && <StimulusView stimulus={round.stimulus} />}
        <Work exercise={exercise} />
      </div>
    </div>
  );
}
