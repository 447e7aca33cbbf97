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
