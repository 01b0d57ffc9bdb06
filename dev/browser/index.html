<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sangu preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./controls.css" />
    <link rel="stylesheet" href="./shell.css" />
  </head>
  <body>
    <aside class="controls">
      <h1>Sangu preview</h1>
      <label>
        Device
        <select id="device">
          <option value="360x800">Phone, 360 × 800</option>
          <option value="320x640">Small phone, 320 × 640</option>
          <option value="800x360">Phone in landscape, 800 × 360</option>
          <option value="800x1280">Tablet, 800 × 1280</option>
          <option value="1280x800">Tablet in landscape, 1280 × 800</option>
        </select>
      </label>
      <nav>
        <a href="?scenario=demo">New demo school</a>
        <a href="?scenario=empty">New empty install</a>
      </nav>
      <div id="scanner-controls"></div>
    </aside>
    <main><iframe title="Sangu"></iframe></main>
    <script type="module" src="./shell.ts"></script>
  </body>
</html>
