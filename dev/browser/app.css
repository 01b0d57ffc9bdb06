@font-face {
  font-family: PlusJakartaSans-Medium;
  src: url('../../src/assets/fonts/PlusJakartaSans-Medium.ttf');
}

@font-face {
  font-family: PlusJakartaSans-SemiBold;
  src: url('../../src/assets/fonts/PlusJakartaSans-SemiBold.ttf');
}

@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url('../../src/assets/fonts/PlusJakartaSans-Bold.ttf');
}

@font-face {
  font-family: PlusJakartaSans-ExtraBold;
  src: url('../../src/assets/fonts/PlusJakartaSans-ExtraBold.ttf');
}

@font-face {
  font-family: Ionicons;
  src: url('../../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws neither a focus outline nor a scroll bar that takes up width. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
  /* Positions glyphs at fractions of a pixel, as phones do. Linux rounds, which distorts spacing. */
  text-rendering: geometricPrecision;
}

/* Text follows the system font size, and icons do not. */
:is([dir='auto'], input):not([style*='Ionicons']) {
  zoom: var(--font-scale);
}

/* A covered screen keeps its layout on a phone. Without one, its list would render every row. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A browser can scroll hidden overflow, which displaces the cart sheet while it opens. */
[aria-modal] [style*='overflow: hidden'] {
  overflow: clip !important;
}

/* A page cannot set env(safe-area-inset-*), so this overrides the element that measures them. */
.with-insets [style*='safe-area-inset-top'] {
  padding: 24px 0 16px !important;
}

.notice {
  margin: auto;
  padding: 32px;
  color: #475569;
  font:
    16px/1.5 system-ui,
    sans-serif;
  text-align: center;
}
