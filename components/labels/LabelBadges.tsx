import Badge from '@/components/Badge';
import BadgeRow from '@/components/BadgeRow';
import type { Label } from '@/types/label';

export default function LabelBadges({ labels }: { labels: readonly Label[] }) {
  if (labels.length === 0) return null;
  return (
    <BadgeRow>
      {labels.map(({ id, name }) => (
        <Badge key={id} label={name} />
      ))}
    </BadgeRow>
  );
}
