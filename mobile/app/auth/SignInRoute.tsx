import type { ReactElement } from 'react';

import { SignInForm } from '@/components/auth/SignInForm';

export function SignInRoute(): ReactElement {
  return <SignInForm />;
}
