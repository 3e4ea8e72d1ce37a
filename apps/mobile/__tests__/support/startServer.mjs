import { tsImport } from 'tsx/esm/api';

export default async function startServer() {
  const { launchServer } = await tsImport(
    '../../../../e2e/support/launchServer.ts',
    import.meta.url,
  );
  globalThis.server = await launchServer({ APP_DIR: undefined });
  process.env.EXPO_PUBLIC_API_URL = globalThis.server.url;
}
