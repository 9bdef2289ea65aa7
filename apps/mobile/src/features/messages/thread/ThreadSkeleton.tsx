import { useTranslation } from 'react-i18next';
import { Column, radii, Row, sizes, Skeleton } from '../../../ui';

const BUBBLES = [
  { width: '62%', justify: 'flex-start' },
  { width: '44%', justify: 'flex-start' },
  { width: '56%', justify: 'flex-end' },
  { width: '70%', justify: 'flex-start' },
  { width: '36%', justify: 'flex-end' },
] as const;

export function ThreadSkeleton() {
  const { t } = useTranslation();
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('loading')}
      flex={1}
      gap="md"
      justify="flex-end"
    >
      {BUBBLES.map(({ width, justify }) => (
        <Row key={width} justify={justify}>
          <Skeleton width={width} height={sizes.touchTarget} radius={radii.card} />
        </Row>
      ))}
    </Column>
  );
}
