import { useDispatch, useSelector } from 'react-redux';

import type { appStore, StoreState } from '@/store/appStore';

export const useAppSelector = useSelector.withTypes<StoreState>();
export const useAppDispatch = useDispatch.withTypes<typeof appStore.dispatch>();
