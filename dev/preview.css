@font-face {
  font-family: Geist-Regular;
  src: url('../assets/fonts/Geist-Regular.ttf');
}

@font-face {
  font-family: Geist-Medium;
  src: url('../assets/fonts/Geist-Medium.ttf');
}

@font-face {
  font-family: Geist-SemiBold;
  src: url('../assets/fonts/Geist-SemiBold.ttf');
}

@font-face {
  font-family: Geist-Bold;
  src: url('../assets/fonts/Geist-Bold.ttf');
}

@font-face {
  font-family: GeistMono-Medium;
  src: url('../assets/fonts/GeistMono-Medium.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
  user-select: none;
}

#root {
  display: flex;
  flex-direction: column;
}
