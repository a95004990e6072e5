-- generate-plan reads with one call and writes with another. Both are for the secret key alone.

-- One snapshot, reached through the child's indexes. As a single value it is not cut at 1,000 rows.
-- Null unless the child belongs to the account.
create function public.read_plan_sources(child uuid, account uuid) returns json
language sql stable set search_path = '' as $$
  select json_build_object(
    'revision', c.changed_in::text,
    'schoolYear', c.school_year,
    'assessments', array(
      select json_build_object(
        'id', a.id, 'status', a.status, 'schoolYear', a.school_year, 'completedAt', a.completed_at,
        'results', array(
          select json_build_object('areaKey', r.area_key, 'percentCorrect', r.percent_correct, 'level', r.level)
          from public.area_results r where r.assessment_id = a.id
        ),
        'answers', array(
          select json_build_object('areaKey', q.area_key, 'subskill', q.subskill, 'correct', r.correct)
          from public.responses r join public.quiz_items q on q.id = r.item_id
          where r.assessment_id = a.id and r.item_id = any (a.item_ids)
        )
      )
      from public.assessments a where a.child_id = c.id and a.status = 'completed'
    ),
    'planItems', array(
      select json_build_object(
        'id', p.id, 'activityId', p.activity_id, 'areaKey', p.area_key, 'status', p.status,
        'reason', p.reason, 'score', p.score, 'completedAt', p.completed_at
      )
      from public.plan_items p where p.child_id = c.id
    ),
    'catalog', array(
      select json_build_object(
        'id', v.id, 'areaKey', v.area_key, 'type', v.type, 'schoolYears', v.school_years,
        'minLevel', v.min_level, 'maxLevel', v.max_level, 'difficulty', v.difficulty, 'subskills', v.subskills
      )
      from public.activities v where c.school_year = any (v.school_years) and not v.retired
    )
  )
  from public.children c where c.id = child and c.owner_id = account
$$;

-- Writes the new results and makes `items` the open plan, in one transaction, and returns { items }.
-- Writes nothing and returns null if the child's records have changed since `revision` was read.
create function public.save_plan(child uuid, revision text, outcome json) returns json
language plpgsql set search_path = '' as $$
begin
  -- Every write to a child's history updates this row first, so none can slip in from here on.
  perform from public.children where id = child and changed_in::text = revision for no key update;
  if not found then return null; end if;
  -- An edit that holds an item is waiting for the child: waiting for it in turn would be a deadlock.
  perform from public.plan_items where child_id = child and status in ('recommended', 'inProgress')
  for update nowait;

  insert into public.area_results (assessment_id, area_key, percent_correct, level)
  select * from json_to_recordset(outcome -> 'results')
    as r("assessmentId" uuid, "areaKey" text, "percentCorrect" double precision, level integer);

  with planned as (
    select * from json_to_recordset(outcome -> 'items')
      as i(id uuid, "activityId" text, "areaKey" text, priority integer, reason jsonb)
  ), replaced as (
    delete from public.plan_items p
    where p.child_id = child and p.status = 'recommended' and not exists (select from planned i where i.id = p.id)
  ), kept as (
    update public.plan_items p set priority = i.priority, reason = i.reason from planned i
    where p.child_id = child and p.id = i.id and (p.priority, p.reason) is distinct from (i.priority, i.reason)
  )
  insert into public.plan_items (child_id, activity_id, area_key, priority, reason)
  select child, i."activityId", i."areaKey", i.priority, i.reason from planned i where i.id is null;

  return json_build_object('items', array(
    select to_json(p) from public.plan_items p
    where p.child_id = child and p.status in ('recommended', 'inProgress') order by p.priority
  ));
exception when lock_not_available then
  return null;
end $$;

revoke all on function public.read_plan_sources, public.save_plan from public, anon, authenticated;
grant execute on function public.read_plan_sources, public.save_plan to service_role;
