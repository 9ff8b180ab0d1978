import {
  createContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { openDatabase } from '../device/database';
import { useProvided } from '../hooks/useProvided';
import type { Repository } from '../offline/repository';
import { sqliteRepository } from '../offline/sqlite';

const DATABASE_NAME = 'records.sqlite';

const RepositoryContext = createContext<Repository | null>(null);

interface RepositoryProviderProps {
  /** In place of the device's database. */
  repository?: Repository;
  children: ReactNode;
}

export function RepositoryProvider({
  repository,
  children,
}: RepositoryProviderProps): ReactElement {
  const [value] = useState(
    () => repository ?? sqliteRepository(() => openDatabase(DATABASE_NAME)),
  );
  return <RepositoryContext value={value}>{children}</RepositoryContext>;
}

export function useRepository(): Repository {
  return useProvided(RepositoryContext, 'RepositoryProvider');
}
