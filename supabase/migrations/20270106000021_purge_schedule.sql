-- Calls purge-deleted every hour. The job reads its address and secret from Vault each time it runs,
-- so they can be set after this migration (docs/deploy.md). A database without pg_net gets no job.
do $$
begin
  if exists (select from pg_available_extensions where name = 'pg_net') then
    create extension if not exists pg_cron with schema pg_catalog;
    create extension if not exists pg_net with schema extensions;

    perform cron.schedule('purge-deleted', '17 * * * *', $job$
      select net.http_post(
        url := (select decrypted_secret from vault.decrypted_secrets where name = 'project_url')
          || '/functions/v1/purge-deleted',
        headers := jsonb_build_object(
          'Content-Type', 'application/json',
          'Authorization',
          'Bearer ' || (select decrypted_secret from vault.decrypted_secrets where name = 'purge_secret')
        ),
        timeout_milliseconds := 150000
      );
    $job$);
  end if;
end;
$$;
