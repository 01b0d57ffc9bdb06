import {createServer} from 'vite';
import {DEMO_PASSWORD} from './demoPassword';
import {PREVIEW_URL} from './previewAddress';
import {viteConfig} from './server/viteConfig';

async function startPreview(): Promise<void> {
  const server = await createServer(viteConfig);
  await server.listen();
  console.log(`
Sangu preview

  Demo school      ${PREVIEW_URL}/
  Empty install    ${PREVIEW_URL}/?scenario=empty
  Admin password   ${DEMO_PASSWORD}
`);
}

startPreview().catch((error: unknown) => {
  console.error(String(error));
  process.exit(1);
});
