import { useShallow } from 'zustand/react/shallow';
import { useStatus } from '@/src/store/useStatus';

export const useActiveDisplays = () =>
  useStatus(
    useShallow(({ displays, activeDisplayIds }) =>
      displays.filter(({ id }) => activeDisplayIds.includes(id)),
    ),
  );
