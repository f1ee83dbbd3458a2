import { searchMatcher, searchTerms } from '@rqa/domain/search';
import { localZone } from '@rqa/domain/time-zones';
import { useState, type ReactElement } from 'react';

import { ActionSheet } from '@/components/shared/records/ActionSheet';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { RadioRows } from '@/components/ui/RadioRows';
import { SearchField } from '@/components/ui/SearchField';
import { useSignedInAdmin } from '@/hooks/auth/useSession';
import { useTimeZoneChange, useTimeZones } from '@/hooks/company/useCompanySettings';

const MOST_MATCHES = 20;

export function TimeZoneSheet({ onClose }: { onClose: () => void }): ReactElement {
  const current = useSignedInAdmin().timeZone;
  const { data, error, refetch } = useTimeZones();
  const change = useTimeZoneChange({ afterSaved: onClose });
  const [chosen, setChosen] = useState(current);
  const [search, setSearch] = useState('');

  const searching = searchTerms(search).length > 0;
  const matches = searchMatcher(search);
  const found = searching
    ? (data?.zones ?? []).filter((zone) => matches([zone])).slice(0, MOST_MATCHES)
    : [current, localZone()];
  // The choice stays in sight, since it is what Save will send.
  const options = [...new Set([...found, chosen])].map((zone) => ({
    value: zone,
    label: zone.replaceAll('_', ' '),
    detail: zone === current ? 'In use' : zone === localZone() ? 'This device' : undefined,
  }));

  return (
    <ActionSheet
      title="Company time zone"
      action={{ ...change, disabled: change.disabled || chosen === current || Boolean(data?.fixed) }}
      confirmLabel="Save time zone"
      onConfirm={() => void change.submit(chosen)}
      onClose={onClose}
    >
      <AppText tone="secondary">
        It decides “today”, date filters and the year in a reference, for every admin.
      </AppText>
      {data?.fixed ? (
        <Notice
          message={`The server’s TIME_ZONE setting fixes it at ${current}. Ask whoever runs the server to unset it.`}
        />
      ) : (
        <>
          <SearchField label="Search by city" value={search} onChangeText={setSearch} />
          {error && !data && (
            <Notice
              kind="warning"
              message="Could not load the other zones."
              action={{ label: 'Retry', onPress: () => void refetch() }}
            />
          )}
          {data && found.length === 0 && (
            <AppText tone="muted">Nothing matches. Try a large city, such as Kolkata or Dubai.</AppText>
          )}
          <RadioRows label="Time zone" options={options} value={chosen} onChange={setChosen} />
        </>
      )}
    </ActionSheet>
  );
}
