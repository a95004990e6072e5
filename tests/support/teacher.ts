import { createAdult, sql } from './backend';

/** A diagnostic every 60 days, and three activities a week for 40 weeks. */
export const FULL_YEAR = { diagnostics: 5, activities: 120 };

export async function createTeacher(children, { diagnostics, activities }) {
  const adult = await createAdult({ role: 'teacher' });
  const theirs = `c.owner_id = '${adult.id}'`;
  await sql(`
    insert into children (owner_id, nickname, school_year, avatar_key)
    select '${adult.id}', 'Maria Eduarda ' || n, 'y1', 'unicorn' from generate_series(1, ${children}) n;

    insert into assessments (child_id, kind, status, started_at, completed_at)
    select c.id, 'reassessment', 'completed', now() - n * interval '60 days', now() - n * interval '60 days'
    from children c, generate_series(1, ${diagnostics}) n where ${theirs};

    insert into area_results select a.id, s.key, 62.5, 3
    from children c join assessments a on a.child_id = c.id, skill_areas s where ${theirs};

    -- Their triggers would add only time.
    set local session_replication_role = replica;
    insert into responses (assessment_id, item_id, answer, correct, ms_taken)
    select a.id, unnest(a.item_ids), '{"values": ["bor", "bo", "le", "ta"]}', false, 12345
    from children c join assessments a on a.child_id = c.id where ${theirs};

    insert into plan_items (child_id, activity_id, area_key, priority, status, mode, score, completed_at, reason)
    select c.id, v.id, v.area_key, 12, 'done', 'digital', 87.5, now() - n * interval '2 days',
      '{"kind": "missed", "subskill": "countSyllables"}'
    from children c, generate_series(1, ${activities} + 12) n,
      (select * from activities where id like 'book-%' order by length(id) desc limit 1) v
    where ${theirs};`);
  return adult;
}
