/* The phone frame. The app's root and each of its modal windows is a div directly under the body. */
:root {
  --phone-left: 0px;
  --phone-top: 0px;
  --phone-width: 100vw;
  --phone-height: 100dvh;
  background: #1b1d24;
  color-scheme: dark;
  scrollbar-width: none;
}

html body {
  height: auto;
  overflow: visible;
}

body > div:not(:empty),
body > #root {
  position: absolute;
  top: var(--phone-top);
  left: var(--phone-left);
  width: var(--phone-width);
  height: var(--phone-height);
  overflow: clip;
  /* Makes the frame the containing block of fixed-position modal windows. */
  contain: strict;
  pointer-events: none;
}

/* Until the user scrolls to the panel, revealing an element of the app must not scroll the page. */
html:not(.scrolled) body > :is(div:not(:empty), #root) {
  position: fixed;
}

body > div > * {
  pointer-events: auto;
}

/* As on Android: no permanent scroll bar or focus outline, icons keep their size, and inputs grow with their text. */
body > div * {
  scrollbar-width: none;
}

svg {
  flex-shrink: 0;
}

body > div :is(input, textarea) {
  outline: none;
  field-sizing: content;
}

/* On Android a covered screen keeps its layout. With `display: none`, a list would measure every item as empty and mount all. */
body > div [inert] {
  display: flex !important;
  visibility: hidden;
}

#device-panel {
  padding: calc(var(--phone-height) + 16px) 16px 16px;
}

@media (min-width: 700px) {
  :root {
    --phone-left: 24px;
    --phone-top: 16px;
    --phone-width: 390px;
    --phone-height: min(844px, 100dvh - 32px);
  }

  body > div:not(:empty),
  body > #root {
    position: fixed;
    border-radius: 32px;
  }

  body > #root {
    box-shadow: 0 0 0 1px #ffffff26;
  }

  #device-panel {
    padding: 16px 24px 16px calc(var(--phone-left) + var(--phone-width) + 24px);
  }
}
