import type { Integration, IntegrationKind } from '@feenote/domain/api/integrations';

import type { FirmContext } from '../context.ts';
import { CONNECTORS } from './connectors.ts';
import { findConnection, findLastError } from './queries.ts';

export function viewIntegration(context: FirmContext, kind: IntegrationKind): Integration {
  const testMode = CONNECTORS[kind].isInTestMode(context);
  const connection = findConnection(context, kind);
  const isOfOtherMode = connection && connection.testMode !== testMode;
  const lastError = isOfOtherMode ? modeChanged(testMode) : findLastError(context, kind);
  const soundStatus = connection ? 'connected' : 'disconnected';
  return {
    kind,
    status: lastError ? 'error' : soundStatus,
    provider: connection?.provider ?? null,
    accountName: connection?.accountName ?? null,
    testMode,
    lastSyncAt: connection?.lastSyncAt ?? null,
    lastError,
  };
}

function modeChanged(testMode: boolean): string {
  const mode = testMode ? 'test' : 'live';
  return `This server is now in ${mode} mode. Connect again with a ${mode} account.`;
}
