import type { Json } from '@shared/database.types';

import { letterPairsOf } from '@/content/activities/letterPairs';
import type { Catalog } from '@/content/catalog';
import type { AuthoredActivity } from '@/types/activity.types';
import type { MediaRef, QuizItem } from '@/types/question.types';

import type { MediaFolders } from '../content/paths';
import { collectFiles, type FileCollector } from './files';

function quizItemRow(item: QuizItem, files: FileCollector) {
  const { question } = item;
  const [opening] = question.prompt;
  if (!opening) throw new Error(`The item ${item.id} has no prompt.`);
  const options: NonNullable<Json> = JSON.parse(
    files.toPublishedJson({ ...question, kind: undefined, key: undefined }),
  );
  const answer: NonNullable<Json> = 'key' in question ? { key: question.key } : {};
  return {
    id: item.id,
    area_key: item.areaKey,
    school_years: item.schoolYears,
    kind: question.kind,
    prompt_audio_url: files.addBuilt(opening.clip),
    options,
    answer,
    difficulty: item.difficulty,
    form: item.form,
    slot: item.slot,
    subskill: item.subskill,
    curriculum_codes: item.curriculumCodes,
    summary: item.summary,
    retired: item.retired,
  };
}

function previewsOf(id: string, files: FileCollector, page = 1): MediaRef[] {
  const path = `sheets/${id}-${page}.png`;
  return files.isBuilt(path) ? [files.addBuilt(path), ...previewsOf(id, files, page + 1)] : [];
}

function activityRow(activity: AuthoredActivity, files: FileCollector) {
  const sheet = `sheets/${activity.id}.pdf`;
  return {
    id: activity.id,
    title: activity.title,
    area_key: activity.areaKey,
    type: activity.type,
    school_years: activity.schoolYears,
    min_level: activity.minLevel,
    max_level: activity.maxLevel,
    difficulty: activity.difficulty,
    minutes: activity.minutes,
    subskills: activity.subskills,
    curriculum_codes: activity.curriculumCodes,
    content_url: files.add(Buffer.from(files.toPublishedJson(activity.content)), 'content.json'),
    printable_pdf_url: files.isBuilt(sheet) ? files.addBuilt(sheet) : null,
    preview_urls: previewsOf(activity.id, files),
    letter_pairs: letterPairsOf(activity),
    retired: false,
  };
}

function refuseRepeatedIds(entries: { id: string }[]): void {
  const repeated = entries.find(({ id }, index) => entries.findIndex((other) => other.id === id) !== index);
  if (repeated) throw new Error(`The id ${repeated.id} is used twice.`);
}

/** The catalog as the server holds it: rows, and the files that they point to. */
export function editionOf(catalog: Catalog, folders: MediaFolders) {
  refuseRepeatedIds(catalog.quizItems);
  refuseRepeatedIds(catalog.activities);
  const collector = collectFiles(folders);
  return {
    skillAreas: catalog.skillAreas.map(({ key, name, curriculumCodes }) => ({
      key,
      name,
      curriculum_codes: curriculumCodes,
    })),
    quizItems: catalog.quizItems.map((item) => quizItemRow(item, collector)),
    activities: catalog.activities.map((activity) => activityRow(activity, collector)),
    files: collector.files,
  };
}

export type Edition = ReturnType<typeof editionOf>;
