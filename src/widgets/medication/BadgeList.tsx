import { Badge, type BadgeProps } from '../../shared/ui/Badge';
import { WrapRow } from '../../shared/ui/WrapRow';

type BadgeListProps = { badges: BadgeProps[] };

export function BadgeList({ badges }: BadgeListProps) {
  if (badges.length === 0) {
    return null;
  }
  return (
    <WrapRow>
      {badges.map(badge => (
        <Badge key={badge.label} {...badge} />
      ))}
    </WrapRow>
  );
}
