import type { Store } from '@rqa/domain/schemas/directory';
import type { ReactElement } from 'react';

import { SelectField } from '@/components/ui/SelectField';
import { useAllStores, useAllUnits } from '@/hooks/directory/useSites';
import { compareNames } from '@/utils/ordering';

interface SiteSelectProps {
  site: 'Store' | 'Unit';
  value: string | null;
  onChange: (id: string | null) => void;
}

/** Chooses one store or unit to filter by. Inactive ones are offered too, since their records remain. */
export function SiteSelect({ site, value, onChange }: SiteSelectProps): ReactElement {
  const queries = { Store: useAllStores(site === 'Store'), Unit: useAllUnits(site === 'Unit') };
  const { data, error } = queries[site];
  const sites: Pick<Store, 'id' | 'name' | 'code' | 'city' | 'active'>[] = data ?? [];
  const options = sites
    .map(({ id, name, code, city, active }) => ({
      value: id,
      label: name,
      detail: [code, city, !active && 'Inactive'].filter(Boolean).join(' · '),
    }))
    .sort((a, b) => compareNames(a.label, b.label));
  return (
    <SelectField
      label={site}
      options={[{ value: null, label: `All ${site.toLowerCase()}s` }, ...options]}
      value={value}
      error={data ? undefined : error?.message}
      onChange={onChange}
    />
  );
}
