-- A deletion beats any edit. A table's triggers fire in name order, hence their numbers.

create function private.is_deleted(owner uuid, row_id uuid) returns boolean
language sql set search_path = '' as $$
  select exists (select from public.tombstones where owner_id = owner and id = row_id)
$$;

-- Marks the child for the next pull. The row lock also puts one child's writes in single file.
create function private.touch_child() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  child uuid;
begin
  if tg_table_name in ('assessments', 'plan_items') then
    child := coalesce(new.child_id, old.child_id);
  else
    select child_id into child from public.assessments
    where id = coalesce(new.assessment_id, old.assessment_id);
  end if;
  update public.children set changed_in = pg_current_xact_id()
  where id = child and changed_in <> pg_current_xact_id();
  return coalesce(new, old);
end $$;

create trigger t1_touch_child before insert or update or delete on public.assessments
for each row execute function private.touch_child();
create trigger t1_touch_child before insert or update or delete on public.responses
for each row execute function private.touch_child();
create trigger t1_touch_child before insert or update or delete on public.area_results
for each row execute function private.touch_child();
create trigger t1_touch_child before insert or update or delete on public.plan_items
for each row execute function private.touch_child();

-- In a cascade the parent is already gone, so no owner is found and the parent's tombstone serves.
create function private.leave_tombstone() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  owner uuid;
  ids uuid[] := array[old.id];
  was_open_item boolean := false;
begin
  if tg_table_name in ('class_groups', 'children') then
    select id into owner from public.accounts where id = old.owner_id;
  elsif tg_table_name = 'responses' then
    select c.owner_id into owner from public.assessments a join public.children c on c.id = a.child_id
    where a.id = old.assessment_id;
  else
    select owner_id into owner from public.children where id = old.child_id;
  end if;
  if owner is null then return old; end if;

  if tg_table_name = 'children' then
    -- A late response names only its assessment.
    ids := ids || array(select id from public.assessments where child_id = old.id);
  elsif tg_table_name = 'plan_items' then
    was_open_item := old.status in ('recommended', 'inProgress');
  end if;
  insert into public.tombstones (owner_id, id, replaced) select owner, unnest(ids), was_open_item
  on conflict do nothing;
  return old;
end $$;

create trigger t2_leave_tombstone before delete on public.class_groups
for each row execute function private.leave_tombstone();
create trigger t2_leave_tombstone before delete on public.children
for each row execute function private.leave_tombstone();
create trigger t2_leave_tombstone before delete on public.assessments
for each row execute function private.leave_tombstone();
create trigger t2_leave_tombstone before delete on public.responses
for each row execute function private.leave_tombstone();
create trigger t2_leave_tombstone before delete on public.plan_items
for each row execute function private.leave_tombstone();

-- Skips the row without an error, so the rest of its batch is written.
create function private.stay_deleted() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  owner uuid := private.active_account_id();
begin
  case tg_table_name
    when 'class_groups', 'children' then
      if auth.uid() is null then owner := new.owner_id; end if;
      -- Waits for a deletion in progress, whose tombstone cannot be seen until it commits.
      execute format('select from public.%I where id = $1 for key share', tg_table_name) using new.id;
    when 'assessments' then
      if private.is_deleted(owner, new.child_id) then
        insert into public.tombstones (owner_id, id) values (owner, new.id) on conflict do nothing;
      end if;
    when 'responses' then
      if private.is_deleted(owner, new.assessment_id) then return null; end if;
    when 'plan_items' then
      if private.is_deleted(owner, new.child_id) then return null; end if;
      delete from public.tombstones
      where owner_id = owner and id = new.id and replaced and new.status <> 'recommended';
  end case;
  if private.is_deleted(owner, new.id) then return null; end if;
  return new;
end $$;

create trigger t2_stay_deleted before insert on public.class_groups
for each row execute function private.stay_deleted();
create trigger t2_stay_deleted before insert on public.children
for each row execute function private.stay_deleted();
create trigger t2_stay_deleted before insert on public.assessments
for each row execute function private.stay_deleted();
create trigger t2_stay_deleted before insert on public.responses
for each row execute function private.stay_deleted();
create trigger t2_stay_deleted before insert on public.plan_items
for each row execute function private.stay_deleted();

-- A device follows each deletion with a tombstone, and a request that timed out can land between the two.
create function private.honour_tombstone() returns trigger
language plpgsql set search_path = '' as $$
begin
  delete from public.children where id = new.id and owner_id = new.owner_id;
  delete from public.class_groups where id = new.id and owner_id = new.owner_id;
  return null;
end $$;

create trigger honour_tombstone after insert on public.tombstones
for each row when (pg_trigger_depth() = 0) execute function private.honour_tombstone();

create function private.leave_deleted_class() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform from public.class_groups where id = new.class_id for key share;
  if private.is_deleted(new.owner_id, new.class_id) then new.class_id := null; end if;
  return new;
end $$;

create trigger t1_leave_deleted_class before insert or update of class_id on public.children
for each row when (new.class_id is not null) execute function private.leave_deleted_class();

revoke all on function
  private.is_deleted, private.touch_child, private.leave_tombstone, private.stay_deleted,
  private.honour_tombstone, private.leave_deleted_class
from public;
