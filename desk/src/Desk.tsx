import type { ReactElement } from 'react';
import { Link, Redirect, Route, Switch, useLocation } from 'wouter';

import { ThreadList } from './chat/ThreadList.tsx';
import { ThreadPage } from './chat/ThreadPage.tsx';
import { useUnreadThreads } from './chat/useUnread.ts';
import { useLiveConnection } from './hooks/useLiveConnection.ts';
import { usePartner } from './hooks/usePartner.ts';
import { OrderList } from './orders/OrderList.tsx';
import { OrderPage } from './orders/OrderPage.tsx';
import { NewQuotation } from './quotations/NewQuotation.tsx';
import { QuotationList } from './quotations/QuotationList.tsx';
import { QuotationPage } from './quotations/QuotationPage.tsx';
import { ForgetDevice } from './session/ForgetDevice.tsx';
import { Notice } from './ui/Notice.tsx';

function Tab({ to, label, count = 0 }: { to: string; label: string; count?: number }): ReactElement {
  const [path] = useLocation();
  return (
    <Link href={to} aria-current={path.startsWith(to) ? 'page' : undefined}>
      {label}
      {count > 0 && (
        <span className="badge">
          {count}
          <span className="unseen"> unread</span>
        </span>
      )}
    </Link>
  );
}

export function Desk(): ReactElement {
  const { kind, name, partyName } = usePartner();
  const { down } = useLiveConnection();
  const unread = useUnreadThreads();
  const isStore = kind === 'store';

  return (
    <>
      <header className="masthead">
        <p>
          <strong>{partyName}</strong> <span className="meta">{name}</span>
        </p>
        <nav>
          {isStore && <Tab to="/quotations" label="Quotations" />}
          <Tab to="/orders" label="Orders" />
          <Tab to="/chats" label="Chats" count={unread.size} />
        </nav>
      </header>
      <main>
        {down && <Notice hue="amber">Not connected. What you see may be out of date.</Notice>}
        <Switch>
          {isStore && <Route path="/quotations" component={QuotationList} />}
          {isStore && <Route path="/quotations/new" component={NewQuotation} />}
          {isStore && <Route path="/quotations/:id">{({ id }) => <QuotationPage key={id} id={id} />}</Route>}
          <Route path="/orders" component={OrderList} />
          <Route path="/orders/:id">{({ id }) => <OrderPage key={id} id={id} />}</Route>
          <Route path="/chats" component={ThreadList} />
          <Route path="/chats/:id">{({ id }) => <ThreadPage key={id} id={id} />}</Route>
          <Redirect to={isStore ? '/quotations' : '/orders'} replace />
        </Switch>
      </main>
      <footer>
        <ForgetDevice />
      </footer>
    </>
  );
}
