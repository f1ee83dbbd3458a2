import { act } from '@testing-library/react-native';
import { createContext, use, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { Platform, View, type ModalProps } from 'react-native';

const DISMISSAL_MS = 30;

/** A view controller, which presents one thing at a time. */
interface Presenter {
  busy: boolean;
}

const root: Presenter = { busy: false };
const PresenterContext = createContext(root);

/** Whether iOS still has a modal up, even a leaving one. A picker opened meanwhile would go with it. */
export const isModalUp = () => root.busy;

/**
 * Keeps the order of RCTModalHostViewComponentView.mm. A modal is refused, silently, while its presenter has
 * another. A hidden one goes some time later, and only then reports `onDismiss`; an unmounted one reports nothing.
 */
function IosModal({ visible = true, onShow, onDismiss, children }: ModalProps) {
  const presenter = use(PresenterContext);
  const [own] = useState<Presenter>({ busy: false });
  const [presented, setPresented] = useState(false);
  const reportDismissal = useRef(onDismiss);

  useLayoutEffect(() => {
    reportDismissal.current = () => {
      act(() => setPresented(false));
      act(() => onDismiss?.());
    };
    return () => void (reportDismissal.current = undefined);
  }, [onDismiss]);

  useLayoutEffect(
    () => (visible ? present(presenter, setPresented, () => reportDismissal.current?.()) : undefined),
    [visible, presenter],
  );

  const reportShow = useEffectEvent(() => onShow?.({} as any));
  useEffect(() => {
    if (presented) reportShow();
  }, [presented]);

  return (
    (visible || presented) && (
      <PresenterContext value={own}>
        <View style={!presented && { display: 'none' }}>{children}</View>
      </PresenterContext>
    )
  );
}

function present(presenter: Presenter, onPresented: (presented: true) => void, onDismissed: () => void) {
  if (presenter.busy) return;
  presenter.busy = true;
  onPresented(true);
  return () => {
    setTimeout(() => {
      presenter.busy = false;
      onDismissed();
    }, DISMISSAL_MS);
  };
}

/** Android's dialogs come and go at once, and never report `onDismiss`. */
function AndroidModal({ visible = true, children }: ModalProps) {
  return visible && <View>{children}</View>;
}

export function ModalStandIn(props: ModalProps) {
  return Platform.OS === 'ios' ? <IosModal {...props} /> : <AndroidModal {...props} />;
}
