// PLACEHOLDER
import type {Position} from '@hail/common/schemas/primitives';

export function isInsideCoverage(_position: Position): boolean {
  return true;
}
