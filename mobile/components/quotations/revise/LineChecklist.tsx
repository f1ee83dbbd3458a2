import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FoldedList } from '@/components/ui/FoldedList';
import { Icon } from '@/components/ui/Icon';
import { IconRow } from '@/components/ui/IconRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { color } from '@/constants/theme';

export interface ListedLine {
  key: string;
  number: number;
  description: string;
  detail: string | undefined;
}

interface LineChecklistProps {
  lines: readonly ListedLine[];
  ticked: readonly string[];
  onChange: (ticked: string[]) => void;
}

export function LineChecklist({ lines, ticked, onChange }: LineChecklistProps): ReactElement {
  const keys = lines.map(({ key }) => key);
  const all = keys.every((key) => ticked.includes(key));
  const toggle = (toggled: string): void =>
    onChange(keys.filter((key) => ticked.includes(key) !== (key === toggled)));
  return (
    <View role="group" aria-label="Lines">
      <SectionHeading
        title="Lines"
        action={
          <Button
            label={all ? 'Tick none' : 'Tick all'}
            variant="plain"
            compact
            onPress={() => onChange(all ? [] : keys)}
          />
        }
      />
      <FoldedList items={lines} noun="lines">
        {({ key, number, description, detail }) => (
          <IconRow
            key={key}
            role="checkbox"
            aria-checked={ticked.includes(key)}
            label={`${number}. ${description || 'New line'}`}
            detail={detail}
            onPress={() => toggle(key)}
            trailing={
              <Icon
                name={ticked.includes(key) ? 'checkbox' : 'square-outline'}
                size={22}
                color={ticked.includes(key) ? color.accent : color.inputBorder}
              />
            }
          />
        )}
      </FoldedList>
    </View>
  );
}
