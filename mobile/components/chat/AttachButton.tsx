import { LIMITS } from '@rqa/domain/limits';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { IconRow } from '@/components/ui/IconRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { pickFile, pickPhoto } from '@/services/device/pickers';
import { fileSizeText } from '@/utils/fileSize';

type Picker = typeof pickFile;

export function AttachButton({
  attached,
  busy,
  onChoose,
}: {
  /** The name of the file that the message already has. */
  attached: string | undefined;
  busy: boolean;
  onChoose: (pick: Picker) => void;
}): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = useRef<Picker | null>(null);
  const choose = (pick: Picker): void => {
    chosen.current = pick;
    setOpen(false);
  };
  // iOS shows a picker only once the sheet has gone.
  const openPicker = (): void => {
    if (chosen.current) onChoose(chosen.current);
    chosen.current = null;
  };
  return (
    <>
      <IconButton icon="attach" label="Attach" variant="round" busy={busy} onPress={() => setOpen(true)} />
      <Sheet visible={open} title="Attach" onClose={() => setOpen(false)} onHidden={openPicker}>
        {attached !== undefined && (
          <Notice
            kind="warning"
            message={`A new file replaces ${attached}. To send both, send this message first.`}
          />
        )}
        <View>
          <IconRow
            icon="image-outline"
            hue="sky"
            label="Photo"
            detail="Made smaller before it is sent"
            accessibleName="Photo"
            onPress={() => choose(pickPhoto)}
          />
          <IconRow
            icon="document-text-outline"
            hue="red"
            label="File"
            detail={`A PDF or an image, up to ${fileSizeText(LIMITS.fileBytes)}`}
            accessibleName="File"
            onPress={() => choose(pickFile)}
          />
        </View>
      </Sheet>
    </>
  );
}
