import { ChildForm } from '@/components/child/ChildForm';
import { PageUntilLoaded } from '@/components/common/PageUntilLoaded';
import { useRosterEntry } from '@/hooks/useRosterEntry';
import type { RouteProps } from '@/types/navigation.types';

export function ChildFormScreen(props: RouteProps<'ChildForm'>) {
  const query = useRosterEntry('children', props.route.params?.childId);
  return (
    <PageUntilLoaded query={query}>
      {({ roster, entry }) => <ChildForm {...props} roster={roster} child={entry} />}
    </PageUntilLoaded>
  );
}
