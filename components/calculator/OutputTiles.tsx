import type { ReactNode } from 'react';
import { StatTile } from '@/components/ui/StatTile';
import { TileGrid } from '@/components/ui/TileGrid';
import { useFormatter } from '@/context/preferences';
import type { ValidEvaluation } from '@/lib/calculators/define-calculator';

const MAX_HALF_TILE_LENGTH = 22;

/** The secondary outputs of an evaluation. */
export function OutputTiles({
  evaluation: { outputs, primaryKey, detailKeys },
}: {
  evaluation: ValidEvaluation;
}): ReactNode {
  const { translate, formatText, formatSegments } = useFormatter();
  const keys = (detailKeys ?? Object.keys(outputs).filter((key) => key !== primaryKey)).filter(
    (key) => key in outputs,
  );
  if (keys.length === 0) return null;
  const wideIndexes = keys.flatMap((key, index) =>
    formatText(outputs[key]).length > MAX_HALF_TILE_LENGTH ? [index] : [],
  );
  return (
    <TileGrid fillsLastRow wideIndexes={wideIndexes}>
      {keys.map((key) => (
        <StatTile key={key} label={translate(`outputs.${key}`)} segments={formatSegments(outputs[key])} />
      ))}
    </TileGrid>
  );
}
