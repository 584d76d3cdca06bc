@import '@fontsource-variable/inter';

@font-face {
  font-family: antoutline;
  src: url('@ant-design/icons-react-native/fonts/antoutline.ttf');
}

@font-face {
  font-family: antfill;
  src: url('@ant-design/icons-react-native/fonts/antfill.ttf');
}

body {
  display: grid;
  place-items: center;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: #26262b;
  color-scheme: dark;
}

#phone {
  position: relative;
  display: flex;
  width: 100vw;
  height: 100dvh;
  overflow: clip;
  background: #000;
  user-select: none;
}

#phone * {
  scrollbar-width: none;
}

/* react-native-web gives each outermost Text this attribute. Icons set their own font family and never scale. */
#phone [dir='auto']:not([style*='font-family']) {
  font-family: 'Inter Variable', sans-serif;
  zoom: var(--font-scale);
}

@media (min-width: 600px) {
  #phone {
    width: 390px;
    height: min(844px, 100dvh - 40px);
    border-radius: 40px;
    box-shadow:
      0 0 0 8px #08080a,
      0 0 0 10px #48484f,
      0 24px 80px #000;
  }
}
