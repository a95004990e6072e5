-- Which of two versions of a row is kept. A trigger that returns `old` leaves the row as it was.

create function private.refuse_move() returns trigger
language plpgsql set search_path = '' as $$
begin
  raise insufficient_privilege using message = format('A row of %s keeps its id and its parent', tg_table_name);
end $$;

create trigger t0_refuse_move before update on public.accounts for each row
when (new.id <> old.id) execute function private.refuse_move();
create trigger t0_refuse_move before update on public.class_groups for each row
when (new.id <> old.id or new.owner_id <> old.owner_id) execute function private.refuse_move();
create trigger t0_refuse_move before update on public.children for each row
when (new.id <> old.id or new.owner_id <> old.owner_id) execute function private.refuse_move();
create trigger t0_refuse_move before update on public.assessments for each row
when (new.id <> old.id or new.child_id <> old.child_id) execute function private.refuse_move();
create trigger t0_refuse_move before update on public.plan_items for each row
when (new.id <> old.id or new.child_id <> old.child_id) execute function private.refuse_move();
create trigger t0_refuse_move before update on public.responses for each row
when (new.assessment_id <> old.assessment_id) execute function private.refuse_move();

-- The argument, if any, is the status that a row never leaves and that wins however old it is.
create function private.keep_latest() returns trigger
language plpgsql set search_path = '' as $$
declare
  -- Devices count in milliseconds.
  server_time timestamptz := date_trunc('milliseconds', clock_timestamp());
begin
  -- A time in the future would lock the row until then.
  new.updated_at := least(date_trunc('milliseconds', new.updated_at), server_time);
  -- What a trigger or a cascade does is nobody's edit, and must not outdate one that is on its way.
  if tg_op = 'INSERT' or pg_trigger_depth() > 1 then return new; end if;

  if tg_nargs = 1 then
    if old.status::text = tg_argv[0] and new.status <> old.status then return old; end if;
    if new.status::text = tg_argv[0] and new.status <> old.status and new.updated_at < old.updated_at then
      return new;
    end if;
  end if;

  if new.updated_at < old.updated_at then
    if tg_table_name = 'accounts' then
      -- The device that set the first PIN may be locked by it right now.
      old.pin_hash := coalesce(old.pin_hash, new.pin_hash);
      old.deletion_requested_at := new.deletion_requested_at;
    end if;
    return old;
  end if;

  if new.updated_at = old.updated_at and new is distinct from old then
    if tg_table_name = 'assessments' then
      -- A repeated request does not reopen what was abandoned since.
      if old.status = 'abandoned' and new.status = 'inProgress' then return old; end if;
    elsif tg_table_name = 'plan_items' then
      -- Nor is reordering the plan an edit.
      if (new.status, new.mode, new.score) is not distinct from (old.status, old.mode, old.score) then
        return new;
      end if;
    end if;
    new.updated_at := server_time;
  end if;
  return new;
end $$;

create trigger t4_keep_latest before insert or update on public.accounts
for each row execute function private.keep_latest();
create trigger t4_keep_latest before insert or update on public.class_groups
for each row execute function private.keep_latest();
create trigger t4_keep_latest before insert or update on public.children
for each row execute function private.keep_latest();
create trigger t4_keep_latest before insert or update on public.assessments
for each row execute function private.keep_latest('completed');
create trigger t4_keep_latest before insert or update on public.responses
for each row execute function private.keep_latest();
create trigger t4_keep_latest before insert or update on public.plan_items
for each row execute function private.keep_latest('done');

create function private.mark_changed() returns trigger
language plpgsql set search_path = '' as $$
begin
  new.changed_in := pg_current_xact_id();
  return new;
end $$;

create trigger t5_mark_changed before insert or update on public.class_groups
for each row execute function private.mark_changed();
create trigger t5_mark_changed before insert or update on public.children
for each row execute function private.mark_changed();

-- Work dated in the future would pass for the latest, and set the level, until that day came.
-- A small drift is let through, so that a batch keeps its order.
create function private.believable(moment timestamptz) returns timestamptz
language sql set search_path = '' as $$
  select case when moment <= now() + interval '1 hour' then moment else clock_timestamp() end
$$;

create function private.fill_assessment() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if new.status = 'completed' then
    new.completed_at := private.believable(coalesce(new.completed_at, old.completed_at));
  end if;

  if tg_op = 'UPDATE' then
    new.school_year := old.school_year;
    new.form := old.form;
    new.item_ids := old.item_ids;
    if old.status = 'abandoned' and new.completed_at > new.started_at + interval '336 hours' then
      return old;
    end if;
    return new;
  end if;

  new.school_year := coalesce(new.school_year, (select school_year from public.children where id = new.child_id));
  new.form := coalesce(new.form, (
    select case count(*) % 2 when 0 then 'A' else 'B' end::public.quiz_form
    from public.assessments where child_id = new.child_id and status = 'completed'
  ));
  new.item_ids := coalesce(new.item_ids, array(
    select id from public.quiz_items
    where new.school_year = any (school_years) and form = new.form and not retired
    order by
      kind = 'adultScored',
      array_position(array['phonological', 'letters', 'decoding', 'spelling', 'comprehension', 'writing'], area_key),
      slot
    limit 48
  ));
  return new;
end $$;

create trigger t3_fill before insert or update on public.assessments
for each row execute function private.fill_assessment();

create function private.fill_plan_item() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  new.area_key := coalesce((select area_key from public.activities where id = new.activity_id), new.area_key);
  if new.status in ('done', 'skipped') then
    new.completed_at := private.believable(coalesce(new.completed_at, old.completed_at));
  end if;
  return new;
end $$;

create trigger t3_fill before insert or update on public.plan_items
for each row execute function private.fill_plan_item();

create function private.abandon_older_assessments() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update public.assessments set status = 'abandoned'
  where id = any (array(
    select id from public.assessments where child_id = new.child_id and status = 'inProgress'
    order by updated_at desc, id = new.id desc offset 1
  ));
  return null;
end $$;

create trigger abandon_older after insert or update on public.assessments
for each row when (new.status = 'inProgress') execute function private.abandon_older_assessments();

-- A corrected verdict can arrive after the count. generate-plan counts again where results are missing.
create function private.forget_results() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  delete from public.area_results where assessment_id = new.assessment_id;
  return null;
end $$;

create trigger forget_results after update on public.responses
for each row when (new.correct <> old.correct) execute function private.forget_results();

revoke all on function
  private.refuse_move, private.keep_latest, private.mark_changed, private.believable, private.fill_assessment,
  private.fill_plan_item, private.abandon_older_assessments, private.forget_results
from public;
