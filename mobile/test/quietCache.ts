import { notifyManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { queryClient } from '@/config/queryClient';

// A timer that outlives a test would keep Jest running.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({ mutations, queries: { ...queries, gcTime: Infinity } });

// The cache tells its observers on a timer, outside any `act` of the test's.
notifyManager.setNotifyFunction((notify) => act(notify));
