import { useTranslation } from 'react-i18next';

import { AVATAR_KEYS, ChildAvatar } from '@/components/common/ChildAvatar';
import { Labelled } from '@/components/common/Labelled';
import { Row } from '@/components/common/Row';
import { Tappable } from '@/components/common/Tappable';
import { usePalette } from '@/hooks/usePalette';
import { radius } from '@/utils/tokens';

export function AvatarPicker({ value, onChange }: { value: string; onChange: (avatarKey: string) => void }) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Labelled label={t('child.form.avatar')}>
      <Row wrap gap={0} role="radiogroup" aria-label={t('child.form.avatar')}>
        {AVATAR_KEYS.map((key) => (
          <Tappable
            key={key}
            role="radio"
            aria-label={t(`child.avatars.${key}`)}
            aria-checked={key === value}
            onPress={() => onChange(key)}
            style={{
              borderWidth: 3,
              borderRadius: radius.pill,
              borderColor: key === value ? palette.selectedEdge : palette.page,
            }}
          >
            <ChildAvatar avatarKey={key} size={47} />
          </Tappable>
        ))}
      </Row>
    </Labelled>
  );
}
