import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { Router } from 'wouter';

import { takeKeyFromLink } from './api/key.ts';
import { queryClient } from './api/queries.ts';
import { Desk } from './Desk.tsx';
import { KeyGate } from './session/KeyGate.tsx';

takeKeyFromLink();
// Opening a link in a tab that already shows the desk changes only the fragment.
window.addEventListener('hashchange', () => takeKeyFromLink() && location.reload());

createRoot(document.getElementById('root') as HTMLElement).render(
  <QueryClientProvider client={queryClient}>
    <Router base="/desk">
      <KeyGate>
        <Desk />
      </KeyGate>
    </Router>
  </QueryClientProvider>,
);
