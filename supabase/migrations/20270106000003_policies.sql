-- The caller's account, or null once its deletion was requested: a token outlives sign-out.
create function private.active_account_id() returns uuid
language sql stable security definer set search_path = '' as $$
  select id from public.accounts where id = auth.uid() and deletion_requested_at is null
$$;
revoke all on function private.active_account_id from public;
grant execute on function private.active_account_id to authenticated, service_role;

alter table public.accounts enable row level security;
alter table public.class_groups enable row level security;
alter table public.children enable row level security;
alter table public.assessments enable row level security;
alter table public.responses enable row level security;
alter table public.area_results enable row level security;
alter table public.plan_items enable row level security;
alter table public.tombstones enable row level security;

revoke all on
  public.accounts, public.class_groups, public.children, public.assessments,
  public.responses, public.area_results, public.plan_items, public.tombstones
from anon, authenticated;
grant all on
  public.accounts, public.class_groups, public.children, public.assessments,
  public.responses, public.area_results, public.plan_items, public.tombstones
to service_role;
grant select, insert, update, delete on
  public.class_groups, public.children, public.assessments, public.responses, public.plan_items
to authenticated;
grant select, insert, update on public.accounts to authenticated;
grant select, insert (owner_id, id) on public.tombstones to authenticated;
grant select on public.area_results to authenticated;

create policy "Adults read the catalog" on public.skill_areas for select to authenticated
using ((select private.active_account_id()) is not null);

create policy "Adults read the catalog" on public.quiz_items for select to authenticated
using ((select private.active_account_id()) is not null);

create policy "Adults read the catalog" on public.activities for select to authenticated
using ((select private.active_account_id()) is not null);

create policy "Own account" on public.accounts to authenticated
using (id = (select private.active_account_id()))
with check (id = (select private.active_account_id()) and deletion_requested_at is null);

create policy "Own classes" on public.class_groups to authenticated
using (owner_id = (select private.active_account_id()));

create policy "Own tombstones" on public.tombstones to authenticated
using (owner_id = (select private.active_account_id()));

-- From here on, each subquery sees only what its table's own policy allows.
create policy "Own children, in own classes" on public.children to authenticated
using (owner_id = (select private.active_account_id()))
with check (
  owner_id = (select private.active_account_id())
  and (class_id is null or exists (select from public.class_groups g where g.id = class_id))
);

create policy "Own children's assessments" on public.assessments to authenticated
using (exists (select from public.children c where c.id = child_id));

create policy "Own children's plans" on public.plan_items to authenticated
using (exists (select from public.children c where c.id = child_id));

create policy "Own assessments' responses" on public.responses to authenticated
using (exists (select from public.assessments a where a.id = assessment_id));

create policy "Own assessments' results" on public.area_results for select to authenticated
using (exists (select from public.assessments a where a.id = assessment_id));
