export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const ROW_HEIGHT = 100;

/** A native view, as React describes it to the platform. */
export interface NativeView {
  tag: number;
  name: string;
  props: Record<string, any>;
  children: NativeView[];
  handle: unknown;
}

export const within = (view: NativeView): NativeView[] => [view, ...view.children.flatMap(within)];

export const textOf = (view: NativeView): string =>
  within(view)
    .flatMap(({ name, props }) => (name === 'RCTRawText' ? [props.text] : []))
    .join(' ');

export const isModal = ({ name }: NativeView) => name.endsWith('ModalHostView');

// Nothing is laid out. A list's rows, which are placed absolutely, get one height, and all else fills the window.
const frameOf = ({ props }: NativeView) =>
  [0, 0, WINDOW.width, props.position === 'absolute' ? ROW_HEIGHT : WINDOW.height] as const;

/** Stands in for Fabric: it keeps the committed tree of views, and sends their events to React. */
export function createViews(later: (work: () => void) => void) {
  const root: NativeView = { tag: 1, name: 'Root', props: {}, children: [], handle: null };
  const mounted = new Set<number>();
  let dispatch: (handle: unknown, type: string, event: object) => void;

  const fire = (view: NativeView, type: string, event: object = {}) =>
    dispatch(view.handle, `top${type}`, { target: view.tag, ...event });

  function announce(view: NativeView) {
    const [x, y, width, height] = frameOf(view);
    const frame = { x, y, width, height };
    if (view.props.onLayout) fire(view, 'Layout', { layout: frame });
    if (isModal(view)) fire(view, 'Show');
    if (view.name === 'RNCSafeAreaProvider')
      fire(view, 'InsetsChange', { frame, insets: { top: 47, bottom: 34, left: 0, right: 0 } });
  }

  const clone = (view: NativeView, children: NativeView[], props = {}) => ({
    ...view,
    children: [...children],
    props: { ...view.props, ...props },
  });
  const parentOf = ({ tag }: NativeView) =>
    within(root).find(({ children }) => children.some((one) => one.tag === tag));
  const measuring = {
    getParentNode: (view: NativeView) => parentOf(view)?.handle,
    getChildNodes: ({ tag }: NativeView) =>
      within(root)
        .find((view) => view.tag === tag)
        ?.children.map(({ handle }) => handle) ?? [],
    getOffset: (view: NativeView) => [parentOf(view)?.handle, 0, 0],
    measure: (view: NativeView, done: (...frame: number[]) => void) => done(...frameOf(view), 0, 0),
    measureInWindow: (view: NativeView, done: (...frame: number[]) => void) => done(...frameOf(view)),
    measureLayout: (view: NativeView, _to: unknown, _fail: unknown, done: (...frame: number[]) => void) =>
      done(...frameOf(view)),
    getBoundingClientRect: frameOf,
  };

  const uiManager = {
    ...measuring,
    createNode: (tag: number, name: string, _root: number, props: object | null, handle: unknown) => ({
      tag,
      name,
      props: props ?? {},
      children: [],
      handle,
    }),
    cloneNodeWithNewProps: (view: NativeView, props: object) => clone(view, view.children, props),
    cloneNodeWithNewChildren: (view: NativeView) => clone(view, []),
    cloneNodeWithNewChildrenAndProps: (view: NativeView, props: object) => clone(view, [], props),
    appendChild: (parent: NativeView, child: NativeView) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set: NativeView[], child: NativeView) => set.push(child),
    completeRoot(_root: number, children: NativeView[]) {
      root.children = children;
      for (const view of within(root)) {
        if (!mounted.has(view.tag)) later(() => announce(view));
        mounted.add(view.tag);
        // Only iOS keeps a hidden modal mounted, until it has been dismissed.
        if (isModal(view) && !view.props.visible) later(() => fire(view, 'Dismiss'));
      }
    },
    registerEventHandler: (handler: typeof dispatch) => (dispatch = handler),
    unstable_DiscreteEventPriority: 1,
    unstable_ContinuousEventPriority: 2,
    unstable_IdleEventPriority: 3,
  };
  return { root, fire, uiManager, measuring };
}
