@font-face {
  font-family: 'CMUSerif-Roman';
  src: url('../../app/assets/fonts/CMUSerif-Roman.ttf');
}

@font-face {
  font-family: 'Spectral-Regular';
  src: url('../../app/assets/fonts/Spectral-Regular.ttf');
}

@font-face {
  font-family: 'IBMPlexMono-Regular';
  src: url('../../app/assets/fonts/IBMPlexMono-Regular.ttf');
}

@font-face {
  font-family: 'AkinAccidentals-Regular';
  src: url('../../app/assets/fonts/AkinAccidentals-Regular.ttf');
}

:root {
  color-scheme: light dark;
}

body {
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  height: 100dvh;
  flex-direction: column;
}

/* A phone shows only the caret in a focused field. */
input {
  outline: none;
}
