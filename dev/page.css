@font-face {
  font-family: 'Inter-Regular';
  src: url('../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-Medium';
  src: url('../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'JetBrainsMono-Regular';
  src: url('../assets/fonts/JetBrainsMono-Regular.ttf');
}

@font-face {
  font-family: 'JetBrainsMono-Bold';
  src: url('../assets/fonts/JetBrainsMono-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* SVG text selects its font by family and weight. */
@font-face {
  font-family: 'JetBrains Mono';
  font-weight: 400;
  src: url('../assets/fonts/JetBrainsMono-Regular.ttf');
}

@font-face {
  font-family: 'JetBrains Mono';
  font-weight: 700;
  src: url('../assets/fonts/JetBrainsMono-Bold.ttf');
}

/* react-native-web ignores a Switch's thumbColor while it is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
