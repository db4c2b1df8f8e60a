import { serveApp } from '../../../scripts/lib/serveApp.mjs';

export default async () => {
  const local = await serveApp();
  process.env.LOCAL_APP_URL = local.url;
  return local.stop;
};
