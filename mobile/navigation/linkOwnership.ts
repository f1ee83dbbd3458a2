import { appStore } from '@/store/appStore';
import type { Unsubscribe } from '@/utils/signal';

import { forgetStartingLink, reserveStartingLink, startingLinkOwner } from './startingLink';

/** Keeps one admin from starting where another was signed out. It acts before the navigator renders and reads the link. */
export function watchLinkOwnership(): Unsubscribe {
  let former: string | undefined;
  return appStore.subscribe(() => {
    const current = appStore.getState().session.admin?.id;
    if (current === former) return;
    if (former) reserveStartingLink(former);
    if (current && (startingLinkOwner() ?? current) !== current) forgetStartingLink();
    former = current;
  });
}
