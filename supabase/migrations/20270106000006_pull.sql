-- One request brings a device all that changed, in the shape that it stores (types/sync.types.ts).

create function private.iso(moment timestamptz) returns text
language sql stable set search_path = '' as $$
  select to_char(moment at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
$$;

create function private.millis(moment timestamptz) returns bigint
language sql stable set search_path = '' as $$
  select (extract(epoch from moment) * 1000)::bigint
$$;

create function private.child_history(c public.children) returns json
language sql stable set search_path = '' as $$
  select json_build_object(
    'child', json_build_object(
      'id', c.id, 'classId', c.class_id, 'nickname', c.nickname, 'schoolYear', c.school_year,
      'avatarKey', c.avatar_key
    ),
    'assessments', array(
      select json_build_object(
        'id', a.id, 'childId', a.child_id, 'kind', a.kind, 'status', a.status, 'schoolYear', a.school_year,
        'form', a.form, 'itemIds', a.item_ids, 'currentIndex', a.current_index,
        'startedAt', private.iso(a.started_at), 'completedAt', private.iso(a.completed_at),
        'responses', array(
          select json_build_object('itemId', r.item_id, 'answer', r.answer, 'correct', r.correct, 'msTaken', r.ms_taken)
          from public.responses r where r.assessment_id = a.id
          order by array_position(a.item_ids, r.item_id), r.item_id
        ),
        'results', array(
          select json_build_object('areaKey', r.area_key, 'percentCorrect', r.percent_correct, 'level', r.level)
          from public.area_results r where r.assessment_id = a.id
        )
      )
      from public.assessments a where a.child_id = c.id order by a.started_at, a.id
    ),
    'planItems', array(
      select json_build_object(
        'id', p.id, 'childId', p.child_id, 'activityId', p.activity_id, 'areaKey', p.area_key,
        'priority', p.priority, 'reason', p.reason, 'status', p.status, 'mode', p.mode, 'score', p.score,
        'completedAt', private.iso(p.completed_at)
      )
      from public.plan_items p where p.child_id = c.id order by p.priority, p.id
    )
  )
$$;

-- The size of a child's history, counted in responses.
create function private.history_size(child uuid) returns bigint
language sql stable set search_path = '' as $$
  select 50 * (select count(*) from public.assessments where child_id = child)
    + 2 * (select count(*) from public.plan_items where child_id = child)
$$;

-- The cursor is a database snapshot, not a time or a counter: a transaction that began before a pull
-- and commits after it is not visible in that snapshot, so the next pull brings it.
create function public.pull_changes(since text default null, after_child uuid default null) returns json
language plpgsql stable set search_path = '' as $$
declare
  -- A page has to arrive within a device's 15 seconds on a slow line, or it never would.
  most_children constant integer := 50;
  room bigint := 2000;
  owner constant uuid := private.active_account_id();
  seen pg_snapshot := since::pg_snapshot;
  page public.children[] := '{}';
  changed public.children;
  more_after uuid;
begin
  if auth.uid() is null then raise insufficient_privilege; end if;
  if owner is null then return json_build_object('blocked', true); end if;

  -- A cursor from the future means that the database was restored: start again.
  if seen is null or pg_snapshot_xmax(seen) > pg_snapshot_xmax(pg_current_snapshot()) then
    seen := '1:1:';
  end if;

  for changed in
    select * from public.children
    where owner_id = owner and (after_child is null or id > after_child)
      and changed_in >= pg_snapshot_xmin(seen) and not pg_visible_in_snapshot(changed_in, seen)
    order by id limit most_children + 1
  loop
    if room <= 0 or cardinality(page) = most_children then
      more_after := (page[cardinality(page)]).id;
      exit;
    end if;
    page := page || changed;
    room := room - private.history_size(changed.id);
  end loop;

  return json_build_object(
    'blocked', false,
    'cursor', pg_current_snapshot()::text,
    'moreAfter', more_after,
    'account', (
      select json_build_object('id', id, 'role', role, 'displayName', display_name, 'pinHash', pin_hash)
      from public.accounts where id = owner
    ),
    'classes', array(
      select json_build_object('id', id, 'name', name, 'schoolYear', school_year) from public.class_groups
      where owner_id = owner
        and changed_in >= pg_snapshot_xmin(seen) and not pg_visible_in_snapshot(changed_in, seen)
    ),
    'deletedIds', array(
      select id from public.tombstones
      where owner_id = owner and not replaced
        and changed_in >= pg_snapshot_xmin(seen) and not pg_visible_in_snapshot(changed_in, seen)
    ),
    'children', array(select private.child_history(c) from unnest(page) c),
    'serverTime', private.millis(clock_timestamp())
  );
end $$;

revoke all on function
  private.iso, private.millis, private.child_history, private.history_size, public.pull_changes
from public, anon;
grant execute on function
  private.iso, private.millis, private.child_history, private.history_size, public.pull_changes
to authenticated;
