@font-face {
  font-family: 'PretendardJP-Regular';
  font-weight: 100 900;
  src: url('pretendard-jp/dist/web/static/woff2/PretendardJP-Regular.woff2');
}

@font-face {
  font-family: 'PretendardJP-Medium';
  font-weight: 100 900;
  src: url('pretendard-jp/dist/web/static/woff2/PretendardJP-Medium.woff2');
}

@font-face {
  font-family: 'PretendardJP-SemiBold';
  font-weight: 100 900;
  src: url('pretendard-jp/dist/web/static/woff2/PretendardJP-SemiBold.woff2');
}

@font-face {
  font-family: 'PretendardJP-Bold';
  font-weight: 100 900;
  src: url('pretendard-jp/dist/web/static/woff2/PretendardJP-Bold.woff2');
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

/* Equivalent of the native `hangul-word` line break strategy. */
html:lang(ko) {
  word-break: keep-all;
}
