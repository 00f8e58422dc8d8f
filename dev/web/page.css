@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  margin: 0;
  background: #d9dce5;
  color: #0e172b;
  font:
    14px/1.4 Roboto,
    system-ui,
    sans-serif;
}

/* On a narrow window the app fills it, and the dev tools lie below the fold. */
#phone {
  display: flex;
  position: relative;
  height: 100dvh;
  overflow: hidden;
  background: #fff;
}
/* Yoga lets text shrink below its longest word. CSS flexbox does not by default. */
:where(#phone [dir='auto']) {
  min-width: 0;
}

#other-tab {
  margin: auto;
  padding: 32px;
  text-align: center;
  animation: appear 0s 500ms backwards;
}

@keyframes appear {
  from {
    visibility: hidden;
  }
}

#panel {
  padding: 16px;
}
#panel h1 {
  margin: 0;
  font-size: 18px;
}
#panel h2 {
  margin: 0 0 8px;
  font-size: 14px;
}
#panel p {
  margin: 4px 0 8px;
}
#panel section {
  margin-top: 12px;
  padding: 12px;
  border-radius: 8px;
  background: #fff;
  overflow-wrap: anywhere;
}
#panel label {
  display: block;
  margin: 6px 0;
}
#panel button,
#panel select {
  margin: 2px 6px 2px 0;
  padding: 4px 8px;
  font: inherit;
}

@media (min-width: 900px) {
  body {
    display: flex;
    justify-content: center;
    align-items: center;
    gap: 16px;
    height: 100dvh;
  }
  #phone {
    width: 360px;
    height: min(760px, 100dvh - 32px);
    border-radius: 12px;
    box-shadow: 0 8px 32px #0e172b33;
  }
  #panel {
    box-sizing: border-box;
    width: 420px;
    max-height: 100dvh;
    overflow: auto;
  }
}
