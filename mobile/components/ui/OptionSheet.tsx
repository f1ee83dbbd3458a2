import { useState, type ReactElement } from 'react';
import { AppText } from './AppText';
import { RadioRows } from './RadioRows';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface OptionSheetProps<Value> {
  visible: boolean;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  /** Followed by onClose. */
  onChange: (value: Value) => void;
  onClose: () => void;
}

const MOST_WITHOUT_SEARCH = 10;

export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...sheet
}: OptionSheetProps<Value>): ReactElement {
  const [search, setSearch] = useState('');
  const wanted = search.trim().toLowerCase();
  const shown = options.filter(({ label, detail = '' }) =>
    `${label} ${detail}`.toLowerCase().includes(wanted),
  );
  const choose = (chosen: Value): void => {
    onChange(chosen);
    sheet.onClose();
  };
  return (
    <Sheet {...sheet} onHidden={() => setSearch('')}>
      {options.length > MOST_WITHOUT_SEARCH && (
        <SearchField label="Search the choices" value={search} onChangeText={setSearch} />
      )}
      {shown.length === 0 ? (
        <AppText tone="muted">
          {wanted ? 'Nothing matches. Try fewer letters.' : 'There is nothing to choose yet.'}
        </AppText>
      ) : (
        <RadioRows label={sheet.title} options={shown} value={value} onChange={choose} />
      )}
    </Sheet>
  );
}
