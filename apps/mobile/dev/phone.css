@font-face {
  font-family: 'Pretendard-Regular';
  font-weight: 100 900;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Regular.woff2');
}

@font-face {
  font-family: 'Pretendard-Medium';
  font-weight: 100 900;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Medium.woff2');
}

@font-face {
  font-family: 'Pretendard-SemiBold';
  font-weight: 100 900;
  src: url('pretendard/dist/web/static/woff2/Pretendard-SemiBold.woff2');
}

@font-face {
  font-family: 'Pretendard-Bold';
  font-weight: 100 900;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Bold.woff2');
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
