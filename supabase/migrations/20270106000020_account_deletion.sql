-- A deletion ends every session, so another device can only learn of it without one.
-- The answer is the same for an erased account and for an id that never existed.
create function public.is_account_gone(account_id uuid) returns boolean
language sql stable security definer set search_path = ''
as $$
  select not exists (
    select from public.accounts
    where accounts.id = is_account_gone.account_id and accounts.deletion_requested_at is null
  );
$$;

revoke execute on function public.is_account_gone(uuid) from public;
grant execute on function public.is_account_gone(uuid) to anon, authenticated;

-- Erases one batch. In SQL rather than through Auth's admin API, so that an account's rows, user and
-- audit trail go in one transaction; that API would also write the e-mail address to the trail again.
create function public.erase_due_accounts(skipped_ids uuid[])
returns table (account_id uuid, failure text)
language plpgsql security definer set search_path = '' set statement_timeout = '60s'
as $$
declare
  erased_ids text[] := '{}';
begin
  for account_id in
    select accounts.id from public.accounts
    -- Half a day short of the promised 30, which leaves twelve hourly tries.
    where accounts.deletion_requested_at < now() - interval '29 days 12 hours'
      and accounts.id <> all (skipped_ids)
    order by accounts.deletion_requested_at
    limit 50
    for update skip locked
  loop
    begin
      -- This has no foreign key to the user. Everything else but the audit trail cascades.
      delete from auth.flow_state where flow_state.user_id = account_id;
      delete from auth.users where users.id = account_id;
      erased_ids := erased_ids || account_id::text;
      failure := null;
    exception when others then
      failure := sqlerrm;
    end;
    return next;
  end loop;

  if cardinality(erased_ids) > 0 then
    delete from auth.audit_log_entries
    where payload ->> 'actor_id' = any (erased_ids)
      or payload -> 'traits' ->> 'user_id' = any (erased_ids);
  end if;
end;
$$;

create function public.abandon_expired_assessments() returns integer
language sql security definer set search_path = ''
as $$
  with abandoned as (
    update public.assessments set status = 'abandoned'
    where status = 'inProgress' and started_at <= now() - interval '336 hours'
    returning 1
  )
  select count(*)::integer from abandoned;
$$;

revoke execute on function public.erase_due_accounts(uuid[]), public.abandon_expired_assessments()
  from public, anon, authenticated;
grant execute on function public.erase_due_accounts(uuid[]), public.abandon_expired_assessments()
  to service_role;
