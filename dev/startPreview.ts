import {createServer} from 'vite';
import {DEMO_PASSWORD} from './demoPassword';
import {PREVIEW_URL} from './previewAddress';
import {prepareProfile} from './server/prepareProfile';
import {viteConfig} from './server/viteConfig';

async function startPreview(): Promise<void> {
  // Playwright passes this option, since its tests bring their own profiles.
  if (!process.argv.includes('--defer-demo')) {
    console.log('Preparing the demo school. The first start of a day takes a little longer.');
    await prepareProfile(null, 'demo');
  }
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
