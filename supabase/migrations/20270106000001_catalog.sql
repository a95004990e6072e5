-- The catalog: published with the secret key, read-only to adults.

create type public.school_year as enum ('pre', 'y1', 'y2', 'y3');
create type public.quiz_form as enum ('A', 'B');
create type public.quiz_item_kind as enum ('choice', 'tiles', 'adultScored');
create type public.activity_type as enum ('game', 'book', 'song', 'text');

create table public.skill_areas (
  key text primary key
    check (key in ('phonological', 'letters', 'decoding', 'spelling', 'comprehension', 'writing')),
  name text not null,
  curriculum_codes text[] not null default '{}'
);

create table public.quiz_items (
  id text primary key,
  area_key text not null references public.skill_areas,
  school_years public.school_year[] not null check (cardinality(school_years) > 0),
  kind public.quiz_item_kind not null,
  prompt_audio_url text not null,
  options jsonb not null,
  answer jsonb not null,
  difficulty integer not null check (difficulty between 1 and 4),
  form public.quiz_form,
  slot integer not null default 0 check (slot between 0 and 8),
  subskill text not null,
  curriculum_codes text[] not null default '{}',
  summary text not null default '',
  retired boolean not null default false
);

create table public.activities (
  id text primary key,
  title text not null,
  area_key text not null references public.skill_areas,
  type public.activity_type not null,
  school_years public.school_year[] not null check (cardinality(school_years) > 0),
  min_level integer not null check (min_level between 1 and 4),
  max_level integer not null check (max_level between min_level and 4),
  minutes integer not null check (minutes > 0),
  content_url text not null,
  printable_pdf_url text,
  curriculum_codes text[] not null default '{}',
  subskills text[] not null default '{}',
  difficulty integer not null check (difficulty between 1 and 4),
  preview_urls text[] not null default '{}',
  letter_pairs text[] not null default '{}',
  retired boolean not null default false
);

alter table public.skill_areas enable row level security;
alter table public.quiz_items enable row level security;
alter table public.activities enable row level security;

revoke all on public.skill_areas, public.quiz_items, public.activities from anon, authenticated;
grant select on public.skill_areas, public.quiz_items, public.activities to authenticated;
grant all on public.skill_areas, public.quiz_items, public.activities to service_role;

-- The files hold nothing personal, so anyone may download them. With no policy, no adult can upload.
insert into storage.buckets (id, name, public) values ('catalog', 'catalog', true)
on conflict (id) do nothing;
