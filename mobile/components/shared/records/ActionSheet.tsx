import type { ReactElement } from 'react';

import { Button, type ButtonVariant } from '@/components/ui/Button';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import type { ActionState } from '@/hooks/actions/useWrite';

import { ActionNotice } from './ActionNotice';

export interface ActionSheetProps extends Pick<SheetProps, 'title' | 'onClose' | 'children'> {
  action: ActionState;
  confirmLabel: string;
  variant?: ButtonVariant;
  onConfirm: () => void;
}

/** An open sheet that ends in one action. */
export function ActionSheet({
  action,
  confirmLabel,
  variant,
  onConfirm,
  ...sheet
}: ActionSheetProps): ReactElement {
  return (
    <Sheet
      visible
      {...sheet}
      footer={
        <>
          <ActionNotice action={action} />
          <Button
            label={confirmLabel}
            variant={variant}
            busy={action.busy}
            disabled={action.disabled}
            onPress={onConfirm}
          />
        </>
      }
    />
  );
}
