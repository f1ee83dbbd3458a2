import { useQuery, type QueryFunction, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { queryClient } from '@/config/queryClient';
import { fetchDirectory, type Directories, type DirectoryName } from '@/services/api/directory';

import { cacheKeys } from '@/hooks/cache/cacheKeys';
import { showEntryChange } from '@/hooks/cache/directoryChanges';
import { editQuery } from '@/hooks/cache/recordCache';

export function directoryQuery<Name extends DirectoryName>(
  name: Name,
): { queryKey: QueryKey; queryFn: QueryFunction<Directories[Name][]> } {
  return { queryKey: cacheKeys[name].every, queryFn: ({ signal }) => fetchDirectory(name, signal) };
}

/** For the screens that edit the records, which always load them afresh. */
export function useDirectory<Name extends DirectoryName>(name: Name): UseQueryResult<Directories[Name][]> {
  return useQuery({ ...directoryQuery(name), refetchOnMount: 'always' });
}

/** The record as the server now has it. */
export async function reloadFromDirectory<Name extends DirectoryName>(
  name: Name,
  id: string,
): Promise<Directories[Name] | undefined> {
  const records = await queryClient.fetchQuery({ ...directoryQuery(name), staleTime: 0 });
  return records.find((record) => record.id === id);
}

export function showInDirectory<Name extends DirectoryName>(name: Name, saved: Directories[Name]): void {
  editQuery<Directories[Name][]>(cacheKeys[name].every, (records) => [
    saved,
    ...records.filter(({ id }) => id !== saved.id),
  ]);
  showEntryChange({ directory: name, id: saved.id, added: false });
}
