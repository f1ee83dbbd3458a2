import { useNavigation } from '@react-navigation/native';

import type { SubjectType } from '@/hooks/cache/cacheKeys';

const SCREENS = { quotation: 'Quotation', order: 'Order' } as const;

export function useOpenSubject(): (subject: { subjectType: SubjectType; subjectId: string }) => void {
  const navigation = useNavigation();
  return ({ subjectType, subjectId }) => navigation.navigate(SCREENS[subjectType], { id: subjectId });
}
