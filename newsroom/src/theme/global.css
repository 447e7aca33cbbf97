@font-face {
  font-family: Mukta;
  font-weight: 400;
  font-display: swap;
  src: url('../../../frontend/assets/fonts/Mukta-Regular.ttf');
}
@font-face {
  font-family: Mukta;
  font-weight: 500;
  font-display: swap;
  src: url('../../../frontend/assets/fonts/Mukta-Medium.ttf');
}
@font-face {
  font-family: Mukta;
  font-weight: 600 700;
  font-display: swap;
  src: url('../../../frontend/assets/fonts/Mukta-Bold.ttf');
}

/* A field that receives focus scrolls clear of the fixed header, with its label. */
html {
  scroll-padding-top: 96px;
}
