import { type ComponentProps, createContext, type ReactNode, useContext } from 'react';

import { ChildWords } from '@/components/common/ChildWords';
import { useChildRecord } from '@/hooks/useRecords';

const CapitalsContext = createContext(false);

/** Up to the 1st year a child knows only capitals. */
export function LetterCaseFor({ childId, children }: { childId: string; children: ReactNode }) {
  const year = useChildRecord(childId).data?.child.schoolYear;
  return <CapitalsContext value={year === 'pre' || year === 'y1'}>{children}</CapitalsContext>;
}

/** The app's own words to the child, such as titles and buttons. A question's text is drawn as written. */
export function StageWords({ style, ...rest }: ComponentProps<typeof ChildWords>) {
  return (
    <ChildWords style={[useContext(CapitalsContext) && { textTransform: 'uppercase' }, style]} {...rest} />
  );
}
