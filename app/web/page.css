@font-face {
  font-family: Inter-Regular;
  src: url('./fonts/Inter-Regular.woff2');
  font-display: swap;
}
@font-face {
  font-family: Inter-Medium;
  src: url('./fonts/Inter-Medium.woff2');
  font-display: swap;
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('./fonts/Inter-SemiBold.woff2');
  font-display: swap;
}
@font-face {
  font-family: Inter-Bold;
  src: url('./fonts/Inter-Bold.woff2');
  font-display: swap;
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
  font-display: block;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: var(--page);
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

#root:empty {
  background: url('../assets/logo.svg') center / 72px no-repeat;
}

/* A covered screen is not drawn, but keeps its layout and its place in a list. */
#root [inert] {
  content-visibility: hidden;
  opacity: 0;
}

* {
  scrollbar-width: thin;
}

/* Drawn inside, where no card or list can clip it. The inner line shows on a green button. */
:focus-visible {
  outline: 2px solid var(--action);
  outline-offset: -2px;
}

button:focus-visible {
  box-shadow: inset 0 0 0 4px var(--page);
}

/* A field's box shows its focus. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
}

@media (hover: hover) {
  button:enabled:hover {
    background-image: linear-gradient(#8881, #8881);
  }
}

/* Focusing a field while a sheet slides in would otherwise scroll the sheet out of place. */
[id^='sheet'] > div > div {
  overflow: clip !important;
}

textarea {
  field-sizing: content;
}

.top-layer {
  position: fixed;
  inset: 0;
  z-index: 10000;
  pointer-events: none;
}
