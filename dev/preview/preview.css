/* A phone's width, however wide the window is. */
body {
  background: #d9dde5;
}

#root {
  max-width: 430px;
  margin: auto;
  overflow: hidden;
}

/* A covered screen keeps its layout, as on a phone. A list of rows with no height draws them all. */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* The app draws its own focus border, as a phone has no outline. */
input,
textarea {
  outline: none;
}

/* A phone's text box grows with its text. */
textarea {
  field-sizing: content;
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

#switches {
  position: fixed;
  top: 16px;
  left: calc(50% + 231px);
  display: grid;
  gap: 10px;
  padding: 14px 16px;
  border-radius: 12px;
  background: #fff;
  color: #0e1526;
  color-scheme: light;
  font:
    600 13px system-ui,
    sans-serif;

  label {
    display: flex;
    align-items: center;
    gap: 6px;
    font-weight: 400;
  }
}

.reminder {
  position: fixed;
  top: 8px;
  left: 50%;
  width: min(400px, 94vw);
  padding: 14px 16px;
  border: 0;
  border-radius: 16px;
  box-shadow: 0 6px 20px #0006;
  text-align: left;
  white-space: pre-line;
  translate: -50%;
}

/* There is no room beside the phone. */
@media (width < 820px) {
  #switches {
    display: none;
  }
}
