import { Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Hue } from '@/constants/theme';
import { Hairline } from './Hairline';
import type { IconName } from './Icon';
import { IconRow } from './IconRow';
import { Sheet } from './Sheet';

export interface MenuEntry<Key extends string = string> {
  key: Key;
  label: string;
  detail?: string;
  icon: IconName;
  hue?: Hue;
}

interface MenuPanelProps<Key extends string> {
  visible: boolean;
  entries: readonly MenuEntry<Key>[];
  /** Called after onClose. */
  onSelect: (key: Key) => void;
  onClose: () => void;
  onHidden?: () => void;
  title?: string;
  /** Shown above the entries. */
  children?: ReactNode;
}

/** A sheet of places or actions to choose from. */
export function MenuPanel<Key extends string>({
  entries,
  onSelect,
  title = 'Menu',
  children,
  ...sheet
}: MenuPanelProps<Key>): ReactElement {
  const choose = (key: Key): void => {
    sheet.onClose();
    onSelect(key);
  };
  return (
    <Sheet title={title} {...sheet}>
      {children}
      <View>
        {entries.map(({ key, ...row }, index) => (
          <Fragment key={key}>
            {index > 0 && <Hairline />}
            <IconRow {...row} onPress={() => choose(key)} />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
