@font-face {
  font-family: 'Manrope-Bold';
  src: url('../../src/assets/fonts/Manrope-Bold.ttf');
}
@font-face {
  font-family: 'Manrope-ExtraBold';
  src: url('../../src/assets/fonts/Manrope-ExtraBold.ttf');
}
@font-face {
  font-family: 'NotoSansGujarati-Bold';
  src: url('../../src/assets/fonts/NotoSansGujarati-Bold.ttf');
}
@font-face {
  font-family: 'NotoSansGujarati-Medium';
  src: url('../../src/assets/fonts/NotoSansGujarati-Medium.ttf');
}
@font-face {
  font-family: 'PlusJakartaSans-Bold';
  src: url('../../src/assets/fonts/PlusJakartaSans-Bold.ttf');
}
@font-face {
  font-family: 'PlusJakartaSans-Medium';
  src: url('../../src/assets/fonts/PlusJakartaSans-Medium.ttf');
}

html,
body,
#phone {
  height: 100%;
  margin: 0;
}
#phone {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}
#panel {
  display: none;
}
/* In Yoga, a long word does not widen its text beyond a row. */
:where([dir='auto']) {
  min-width: 0;
}
.picker {
  margin: 24px;
  padding: 12px;
  font: 20px system-ui;
}

@media (min-width: 760px) {
  html {
    background: #d9d4cc;
  }
  /* The transform makes the body the containing block of modals, which have a fixed position. */
  body {
    width: 390px;
    height: min(844px, 100vh - 48px);
    margin: 0 auto;
    transform: translate(-150px, 24px);
    box-shadow: 0 0 0 10px #1c1917;
    border-radius: 4px;
  }
  #panel {
    display: grid;
    gap: 12px;
    position: absolute;
    top: 0;
    left: calc(100% + 34px);
    width: 280px;
    font: 14px system-ui;
  }
  #panel fieldset {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
  }
}

* {
  text-rendering: geometricPrecision;
}
