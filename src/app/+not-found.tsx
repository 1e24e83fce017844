import type { ReactElement } from 'react';
import { strings } from '@/core/strings';
import { NotFound } from '@/core/ui/not-found';

export default function NotFoundRoute(): ReactElement {
  return <NotFound message={strings.notFound.page} />;
}
