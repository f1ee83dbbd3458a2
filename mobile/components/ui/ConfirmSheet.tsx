import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Button, type ButtonVariant } from './Button';
import { Notice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';
import { SideBySide } from './SideBySide';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: ButtonVariant;
  onConfirm: () => void;
  busy?: boolean;
  disabled?: boolean;
  /** Why the last attempt failed. It stays in sight beside the buttons. */
  error?: string | null;
}

/** A question, or a short form given as children, with Cancel and one action. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  variant,
  onConfirm,
  busy,
  disabled,
  error,
  children,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          {error ? <Notice kind="danger" message={error} /> : null}
          <SideBySide>
            <Button label={cancelLabel} variant="outline" onPress={sheet.onClose} />
            <Button
              label={confirmLabel}
              variant={variant}
              onPress={onConfirm}
              busy={busy}
              disabled={disabled}
            />
          </SideBySide>
        </>
      }
    >
      {message ? <AppText tone="secondary">{message}</AppText> : null}
      {children}
    </Sheet>
  );
}
