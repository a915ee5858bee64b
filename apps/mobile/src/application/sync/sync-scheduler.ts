import type { AppContext } from '../app-context';

export async function startSync(_context: AppContext): Promise<void> {}
