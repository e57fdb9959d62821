/* A phone's width, however wide the window is. */
body {
  background: #d9dde5;
}

#root {
  max-width: 430px;
  margin: auto;
  overflow: hidden;
}

/* The app draws its own focus border, as a phone has no outline. */
input,
textarea {
  outline: none;
}

/* The web's switch ignores the app's color for its knob, and is smaller than a phone's. */
div:has(> input[role='switch']) {
  scale: 1.25;
  transform-origin: right;

  > div:nth-child(1) {
    height: 100%;
  }

  > div:nth-child(2) {
    background: radial-gradient(circle, #fff 8px, transparent 8.5px) !important;
    box-shadow: none !important;
  }
}
