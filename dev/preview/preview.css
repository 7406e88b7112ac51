@import '@fontsource-variable/inter';

:root {
  color-scheme: light dark;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  font:
    14px 'Inter Variable',
    sans-serif;
  background: light-dark(#dcdaec, #08071a);
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
}

.phone {
  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  width: 100%;
  height: 100%;
  overflow: clip;
}

.phone.framed {
  width: 390px;
  max-height: 844px;
  border-radius: 44px;
  box-shadow:
    0 0 0 1px #8884,
    0 20px 60px #1d1a4940;
}

.panel {
  display: grid;
  gap: 8px;
  box-sizing: border-box;
  width: 380px;
  max-height: min(844px, 100%);
  padding: 20px;
  overflow: auto;
  border-radius: 20px;
  background: light-dark(#fff, #1e1b40);
}

.panel h2 {
  margin: 8px 0 0;
  font-size: 15px;
}

.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.panel nav {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 10px;
}

/* react-native-web ignores `thumbColor` while a Switch is on. */
div:has(+ input[role='switch']:checked) {
  background-color: #fff !important;
}

/* `PillInput` draws its own focus outline, so the browser's would be a second one. */
.phone input,
.phone textarea {
  outline: none;
}
