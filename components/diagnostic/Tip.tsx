import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/ListRow';
import { Fill, Row } from '@/components/common/Row';
import { Words } from '@/components/common/Words';

/** One short thing for the adult to know, with a picture. */
export function Tip({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap={12}>
      <IconTile name={icon} />
      <Fill>
        <Words>{text}</Words>
      </Fill>
    </Row>
  );
}
