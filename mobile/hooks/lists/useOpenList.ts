import { useNavigation } from '@react-navigation/native';

import { choicesReplaced, type ListChoices } from '@/store/filters';

import { useAppDispatch } from '@/hooks/device/useAppStore';
import type { RecordListName } from './useRecordList';

const TABS = { quotations: 'Quotations', orders: 'Orders' } as const;

/** Opens a list with exactly these filters. Quotations have no unit, so theirs ignores one. */
export function useOpenList(): (list: RecordListName, choices: Partial<ListChoices>) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return (list, choices) => {
    dispatch(choicesReplaced({ list, choices: list === 'orders' ? choices : { ...choices, unitId: null } }));
    navigation.navigate('Tabs', { screen: TABS[list] });
  };
}
