import type { ReactElement } from 'react';

import { forgetDevice } from '../api/key.ts';

const QUESTION = 'Forget this device? Anything unsent is erased, and you will need the link to come back.';

export function ForgetDevice(): ReactElement {
  return (
    <button className="quiet" onClick={() => window.confirm(QUESTION) && forgetDevice()}>
      Forget this device
    </button>
  );
}
