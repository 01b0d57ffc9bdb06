/** The page at `/`: frames the app at a device's size, or hands a small window over to it. */

const FRAME_MARGIN_PIXELS = 48;

function getElement<Found extends Element>(selector: string): Found {
  return document.querySelector(selector) as Found;
}

function resizeFrame(): void {
  const [width = 0, height = 0] = getElement<HTMLSelectElement>('#device')
    .value.split('x')
    .map(Number);
  const {clientWidth, clientHeight} = getElement('main');
  const scale = Math.min(
    1,
    (clientWidth - FRAME_MARGIN_PIXELS) / width,
    (clientHeight - FRAME_MARGIN_PIXELS) / height,
  );
  Object.assign(getElement<HTMLIFrameElement>('iframe').style, {
    width: `${width}px`,
    height: `${height}px`,
    transform: `translate(-50%, -50%) scale(${scale})`,
  });
}

const parameters = new URLSearchParams(location.search);

// A scenario starts a new install. Naming it in the address lets a reload keep its data.
if (parameters.has('scenario') && !parameters.has('profile')) {
  parameters.set('profile', `${parameters.get('scenario')}-${Date.now().toString(36)}`);
  history.replaceState(null, '', `?${parameters}`);
}

if (matchMedia('(min-width: 900px) and (min-height: 500px) and (pointer: fine)').matches) {
  parameters.set('insets', 'true');
  getElement<HTMLIFrameElement>('iframe').src = `/app.html?${parameters}`;
  getElement('#device').addEventListener('change', resizeFrame);
  addEventListener('resize', resizeFrame);
  resizeFrame();
} else {
  location.replace(`/app.html?${parameters}`);
}
