import { isUnderWay } from '@/src/libs/save-ledger';
import type { Save } from '@/src/types/save.type';

/** Empty when no save is under way. */
export function describeUnderWay(saves: Save[]): string {
  const { length } = saves.filter(isUnderWay);
  if (length === 0) {
    return '';
  }
  return length === 1 ? 'Saving your clip…' : `Saving ${length} clips…`;
}

/** Empty when no save has failed or gone unconfirmed. */
export function describeTrouble(saves: Save[]): string {
  function phrase(state: Save['state'], ending: string) {
    const { length } = saves.filter(save => save.state === state);
    return (
      length > 0 && `${length} ${length === 1 ? 'save' : 'saves'} ${ending}`
    );
  }
  return [phrase('failed', 'failed'), phrase('unconfirmed', 'not confirmed')]
    .filter(Boolean)
    .join(', ');
}
