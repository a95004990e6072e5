import { renderToStaticMarkup } from 'react-dom/server';

import type { AuthoredActivity } from '@/types/activity.types';
import { t } from '@/utils/i18n';

import { AdultPage } from './AdultPage';
import { type Exercise, exercisesOf, sectionsOf } from './exercises';
import { ExerciseView } from './ExerciseView';
import { Reading } from './Reading';

function ChildPages({ activity, exercises }: { activity: AuthoredActivity; exercises: Exercise[] }) {
  return (
    <main data-type={activity.type}>
      <header>
        <h1>{activity.title}</h1>
        <b>{t('appName')}</b>
      </header>
      <div className="identity">
        {t('printable.sheet.name')}
        <span className="line" />
        {t('printable.sheet.date')}
        <span className="line" />
      </div>
      <Reading content={activity.content} />
      {sectionsOf(exercises).map((section) => (
        <section key={section[0].number} style={{ flexGrow: section.length }}>
          <h2>
            {section[0].round.onPaper} {section[0].task === 'number' && t('printable.sheet.numberThem')}
          </h2>
          {section.map((exercise) => (
            <ExerciseView key={exercise.number} exercise={exercise} />
          ))}
        </section>
      ))}
    </main>
  );
}

/** The body of an activity's worksheet: the child's pages, then the adult's. */
export function worksheetHtml(activity: AuthoredActivity): string {
  const exercises = exercisesOf(activity);
  return renderToStaticMarkup(
    <>
      <ChildPages activity={activity} exercises={exercises} />
      <AdultPage activity={activity} exercises={exercises} />
    </>,
  );
}
