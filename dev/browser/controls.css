/* The preview's own controls, in the shell and over the app. */

.controls {
  background: #fff;
  color: #0f172a;
  color-scheme: light;
  font:
    14px system-ui,
    sans-serif;
}

aside.controls,
.controls form {
  display: grid;
  align-content: start;
  gap: 12px;
}

.controls label {
  display: grid;
  gap: 4px;
}

.controls :is(input, select, button) {
  box-sizing: border-box;
  width: 100%;
  min-width: 0;
  min-height: 32px;
  font: inherit;
}

.controls summary {
  padding: 6px 0;
  font-weight: 600;
  cursor: pointer;
}

.controls a {
  color: #4338ca;
}

/* Sits between the scanner's header and its bottom buttons. */
.controls.floating {
  position: fixed;
  top: 88px;
  right: 8px;
  max-width: 200px;
  max-height: 45vh;
  padding: 0 10px;
  overflow-y: auto;
  border-radius: 10px;
}

.controls.floating form {
  gap: 6px;
  padding-bottom: 10px;
}

dialog.controls {
  padding: 20px;
  border: 0;
  border-radius: 16px;
}
