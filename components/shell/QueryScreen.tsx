import type { ReactNode } from 'react';
import { NotFoundScreen } from './NotFoundScreen';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import type { LiveQuery } from '@/context/database';

/** Stands in for a screen while its record is loading, failed to load or does not exist. */
export function QueryScreen({ query }: { query: LiveQuery<unknown> }): ReactNode {
  if (query.data === null) return <NotFoundScreen />;
  return (
    <ScreenLayout>
      <StackHeader title="" />
      <ScrollContent>
        <QueryStatus query={query} />
      </ScrollContent>
    </ScreenLayout>
  );
}
