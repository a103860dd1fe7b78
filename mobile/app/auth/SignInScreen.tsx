import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/core';

export default function SignInScreen(): ReactElement {
  return <ScreenFrame title="Sign in" />;
}
