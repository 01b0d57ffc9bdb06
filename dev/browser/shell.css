body {
  display: flex;
  height: 100vh;
  margin: 0;
  background: #e2e8f0;
}

aside {
  box-sizing: border-box;
  width: 280px;
  padding: 24px;
  overflow-y: auto;
}

aside h1 {
  margin: 0;
  font-size: 18px;
}

aside nav {
  display: grid;
  gap: 8px;
  padding-bottom: 16px;
  border-bottom: 1px solid #cbd5e1;
}

main {
  position: relative;
  flex: 1;
  overflow: hidden;
}

iframe {
  position: absolute;
  top: 50%;
  left: 50%;
  border: 8px solid #0f172a;
  border-radius: 32px;
  background: #fff;
  box-shadow: 0 16px 40px #0f172a40;
}
