@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

html {
  height: 100%;
  color-scheme: light dark;
  background: light-dark(#dfe2e8, #232428);
}

body {
  height: 100%;
  margin: 0;
  overflow: clip;
  /* Keeps dialogs, which are fixed-position children, inside the phone frame. */
  contain: strict;
}

/* As on a phone: no scroll bars, text selection or ring inside a text field. */
body * {
  scrollbar-width: none;
  user-select: none;
}

input,
textarea {
  outline: none;
}

.dev-panel {
  display: none;
}

@media (width >= 600px) {
  html:has(.dev-panel) {
    display: flex;
    align-items: center;
    --phone-width: 390px;
    --panel-width: min(340px, 100vw - var(--phone-width) - 48px);
    --margin: calc(
      (100vw - var(--phone-width) - var(--panel-width) - 24px) / 2
    );
  }

  body:has(> .dev-panel) {
    width: var(--phone-width);
    height: min(844px, 100% - 24px);
    margin-left: var(--margin);
    border-radius: 24px;
    box-shadow: 0 12px 40px #0003;
  }

  .dev-panel {
    display: block;
    inset: 0 var(--margin) 0 auto;
    width: var(--panel-width);
    height: min(844px, 100% - 24px);
    padding: 0;
    border: 0;
    background: none;
    color: light-dark(#14161a, #f5f5f7);
    direction: ltr;
    font: 13px Inter-Medium;

    fieldset {
      display: flex;
      flex-wrap: wrap;
      gap: 6px;
      margin: 0 0 16px;
      padding: 6px 0 0;
      border: 0;
    }

    legend {
      padding: 0;
      font-family: Inter-SemiBold;
    }

    button {
      padding: 7px 10px;
      border: 0;
      border-radius: 8px;
      background: light-dark(#ffffff, #3a3b40);
      color: inherit;
      font: inherit;
      cursor: pointer;
    }

    button:active {
      opacity: 0.6;
    }

    button[aria-pressed='true'] {
      background: #2266cc;
      color: #ffffff;
    }
  }
}
