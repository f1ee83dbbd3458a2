let answer: ((result: object) => void) | undefined;

/** Android's date dialog, as DatePickerModule.java has it: opened while it is up, it jumps back to `value`. */
export const dateDialog = {
  /** The marked day, or null while the dialog is shut. */
  marked: null as Date | null,
  open({ value }: { value: number }) {
    const wasUp = dateDialog.marked !== null;
    dateDialog.marked = new Date(value);
    return new Promise((resolve) => {
      if (!wasUp) answer = resolve;
    });
  },
  async dismiss() {
    dateDialog.close('dismissedAction');
    return true;
  },
  close(action: 'dateSetAction' | 'dismissedAction') {
    answer?.({ action, timestamp: dateDialog.marked?.getTime(), utcOffset: 0 });
    answer = undefined;
    dateDialog.marked = null;
  },
};
