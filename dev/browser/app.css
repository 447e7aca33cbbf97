@font-face {
  font-family: Mukta-Regular;
  src: url('../../frontend/assets/fonts/Mukta-Regular.ttf');
}
@font-face {
  font-family: Mukta-Medium;
  src: url('../../frontend/assets/fonts/Mukta-Medium.ttf');
}
@font-face {
  font-family: Mukta-Bold;
  src: url('../../frontend/assets/fonts/Mukta-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}
#root {
  display: flex;
}
