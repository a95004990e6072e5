import { Card } from '@/components/common/Card';
import { Words } from '@/components/common/Words';

export function Topic({ title, text }: { title: string; text: string }) {
  return (
    <Card>
      <Words role="heading" variant="strong">
        {title}
      </Words>
      <Words>{text}</Words>
    </Card>
  );
}
