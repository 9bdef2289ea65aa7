import type { Mountain } from '@hiking/domain/catalog';
import type { LatLon } from '@hiking/domain/geo';
import { Column, SectionHeader, type Action } from '../../ui';
import { MountainRow } from './MountainRow';

interface MountainSectionProps {
  title: string;
  mountains: readonly Mountain[];
  userPosition: LatLon | null;
  hasImages?: boolean;
  action?: Action;
  onPress: (mountain: Mountain) => void;
}

/** Renders nothing without mountains. */
export function MountainSection({
  title,
  mountains,
  userPosition,
  hasImages = false,
  action,
  onPress,
}: MountainSectionProps) {
  if (mountains.length === 0) return null;
  return (
    <Column>
      <SectionHeader title={title} action={action} />
      {mountains.map((mountain) => (
        <MountainRow
          key={mountain.id}
          mountain={mountain}
          userPosition={userPosition}
          hasImage={hasImages}
          onPress={onPress}
        />
      ))}
    </Column>
  );
}
