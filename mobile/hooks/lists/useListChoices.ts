import { choicesChanged, choicesReplaced, type ListChoices, type ListName } from '@/store/filters';

import { useAppDispatch, useAppSelector } from '@/hooks/device/useAppStore';

export interface ChoicesHandle {
  choices: ListChoices;
  change(choices: Partial<ListChoices>): void;
  /** Sets these and clears the rest. */
  replace(choices: Partial<ListChoices>): void;
  /** Clears the search and the filters, and keeps the sort. */
  clear(): void;
}

/** The search, filters and sort of one list. They last until sign-out or a restart. */
export function useListChoices(list: ListName): ChoicesHandle {
  const choices = useAppSelector((state) => state.filters[list]);
  const dispatch = useAppDispatch();
  return {
    choices,
    change: (changed) => void dispatch(choicesChanged({ list, choices: changed })),
    replace: (chosen) => void dispatch(choicesReplaced({ list, choices: chosen })),
    clear: () => void dispatch(choicesReplaced({ list, choices: { sort: choices.sort } })),
  };
}
