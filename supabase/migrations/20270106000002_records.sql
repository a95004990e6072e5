-- An adult's records. `changed_in` is the transaction that last changed a row; pull_changes reads it.

create type public.account_role as enum ('parent', 'teacher');
create type public.assessment_kind as enum ('initial', 'reassessment');
create type public.assessment_status as enum ('inProgress', 'completed', 'abandoned');
create type public.plan_item_status as enum ('recommended', 'inProgress', 'done', 'skipped');
create type public.plan_item_mode as enum ('digital', 'printed');

create table public.accounts (
  id uuid primary key references auth.users on delete cascade,
  auth_subject text not null unique check (auth_subject = id::text),
  role public.account_role not null,
  display_name text not null check (display_name ~ '\S' and char_length(display_name) <= 80),
  pin_hash text check (char_length(pin_hash) <= 300),
  created_at timestamptz not null default now(),
  updated_at timestamptz not null default now(),
  deletion_requested_at timestamptz
);
create index accounts_deletion_requested on public.accounts (deletion_requested_at)
  where deletion_requested_at is not null;

create table public.class_groups (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null default auth.uid() references public.accounts on delete cascade,
  name text not null check (name ~ '\S' and char_length(name) <= 40),
  school_year public.school_year not null,
  created_at timestamptz not null default now(),
  updated_at timestamptz not null default now(),
  changed_in xid8 not null default pg_current_xact_id()
);
create index class_groups_by_owner on public.class_groups (owner_id, changed_in);

create table public.children (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null default auth.uid() references public.accounts on delete cascade,
  class_id uuid references public.class_groups on delete set null,
  nickname text not null check (nickname ~ '\S' and char_length(nickname) <= 30),
  school_year public.school_year not null,
  avatar_key text not null check (char_length(avatar_key) between 1 and 60),
  created_at timestamptz not null default now(),
  updated_at timestamptz not null default now(),
  -- Also moves when anything in the child's history changes.
  changed_in xid8 not null default pg_current_xact_id()
);
create index children_by_owner on public.children (owner_id, changed_in);
create index children_by_class on public.children (class_id) where class_id is not null;

create table public.assessments (
  id uuid primary key default gen_random_uuid(),
  child_id uuid not null references public.children on delete cascade,
  kind public.assessment_kind not null,
  status public.assessment_status not null default 'inProgress',
  started_at timestamptz not null default now(),
  completed_at timestamptz,
  current_index integer not null default 0 check (current_index >= 0),
  school_year public.school_year not null,
  form public.quiz_form not null,
  item_ids text[] not null check (cardinality(item_ids) <= 48),
  updated_at timestamptz not null default now(),
  -- Deferred, so that a trigger can first abandon the older of two.
  constraint one_open_assessment exclude (child_id with =) where (status = 'inProgress')
    deferrable initially deferred
);
create index assessments_by_child on public.assessments (child_id, started_at);
create index assessments_open_since on public.assessments (started_at) where status = 'inProgress';

create table public.responses (
  id uuid primary key default gen_random_uuid(),
  assessment_id uuid not null references public.assessments on delete cascade,
  item_id text not null references public.quiz_items,
  answer jsonb not null check (octet_length(answer::text) <= 2000),
  correct boolean not null,
  ms_taken integer not null check (ms_taken >= 0),
  updated_at timestamptz not null default now(),
  unique (assessment_id, item_id)
);

create table public.area_results (
  assessment_id uuid not null references public.assessments on delete cascade,
  area_key text not null references public.skill_areas,
  percent_correct double precision not null check (percent_correct between 0 and 100),
  level integer not null check (level between 1 and 4),
  primary key (assessment_id, area_key)
);

create table public.plan_items (
  id uuid primary key default gen_random_uuid(),
  child_id uuid not null references public.children on delete cascade,
  activity_id text not null references public.activities,
  priority integer not null default 0 check (priority >= 0),
  status public.plan_item_status not null default 'recommended',
  mode public.plan_item_mode,
  score double precision check (score between 0 and 100),
  completed_at timestamptz,
  updated_at timestamptz not null default now(),
  area_key text not null references public.skill_areas,
  reason jsonb not null default '{"kind": "practice"}' check (octet_length(reason::text) <= 500),
  ms_taken integer check (ms_taken >= 0),
  constraint printed_score_is_whole check (mode <> 'printed' or score = trunc(score))
);
create index plan_items_by_child on public.plan_items (child_id, status);

-- All that remains of a deleted row, until its account is erased.
create table public.tombstones (
  owner_id uuid not null default auth.uid() references public.accounts on delete cascade,
  id uuid not null,
  -- An open plan item that the plan dropped. Work done on it offline still counts.
  replaced boolean not null default false,
  changed_in xid8 not null default pg_current_xact_id(),
  primary key (owner_id, id)
);
create index tombstones_by_owner on public.tombstones (owner_id, changed_in) where not replaced;

-- The API does not expose this schema.
create schema if not exists private;
grant usage on schema private to authenticated, service_role;

-- Never fails on odd metadata: to the app, a failing sign-up trigger looks like being offline.
create function private.create_account() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into public.accounts (id, auth_subject, role, display_name)
  values (
    new.id,
    new.id::text,
    case new.raw_user_meta_data ->> 'role' when 'teacher' then 'teacher' else 'parent' end::public.account_role,
    coalesce(rtrim(substring(new.raw_user_meta_data ->> 'display_name' from '\S.{0,79}')), 'Responsável')
  );
  return new;
end $$;
revoke all on function private.create_account from public;

create trigger create_account after insert on auth.users
for each row execute function private.create_account();
