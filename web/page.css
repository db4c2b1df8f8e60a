@font-face {
  font-family: Outfit-Regular;
  src: url('../assets/fonts/Outfit-Regular.ttf');
}
@font-face {
  font-family: Outfit-Medium;
  src: url('../assets/fonts/Outfit-Medium.ttf');
}
@font-face {
  font-family: Outfit-SemiBold;
  src: url('../assets/fonts/Outfit-SemiBold.ttf');
}
@font-face {
  font-family: Outfit-Bold;
  src: url('../assets/fonts/Outfit-Bold.ttf');
}
@font-face {
  font-family: Outfit-ExtraBold;
  src: url('../assets/fonts/Outfit-ExtraBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
  background: #000;
}
#root {
  display: flex;
}
