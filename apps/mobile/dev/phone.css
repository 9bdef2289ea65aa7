@font-face {
  font-family: 'PretendardJP-Regular';
  font-weight: 100 900;
  src: url('pretendard-jp/dist/public/static/PretendardJP-Regular.otf');
}

@font-face {
  font-family: 'PretendardJP-Medium';
  font-weight: 100 900;
  src: url('pretendard-jp/dist/public/static/PretendardJP-Medium.otf');
}

@font-face {
  font-family: 'PretendardJP-SemiBold';
  font-weight: 100 900;
  src: url('pretendard-jp/dist/public/static/PretendardJP-SemiBold.otf');
}

@font-face {
  font-family: 'PretendardJP-Bold';
  font-weight: 100 900;
  src: url('pretendard-jp/dist/public/static/PretendardJP-Bold.otf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
  position: relative;
  user-select: none;
}

/* A phone draws no scrollbar gutter, and the app draws its own focus state on text fields. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A native multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* A native line has exactly its `lineHeight`. In CSS, nested text of a smaller size increases it. */
[dir='auto'] > span {
  line-height: 0 !important;
}

/* Equivalent of the native `hangul-word` line break strategy. */
html:lang(ko) {
  word-break: keep-all;
}

/* Equivalent of the native window background. */
body {
  background: #faf9f5;

  @media (prefers-color-scheme: dark) {
    background: #0f1512;
  }
}

/* A covered screen keeps its layout on a phone. React Navigation's web build would collapse it. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* react-native-web replaces the `thumbColor` of a switch that is on with this teal. */
[style*='background-color: rgb(0, 150, 136)'] {
  background-color: #fff !important;
}
