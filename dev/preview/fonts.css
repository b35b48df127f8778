@font-face {
  font-family: Figtree-Regular;
  src: url('../../mobile/assets/fonts/Figtree-Regular.ttf');
}

@font-face {
  font-family: Figtree-Medium;
  src: url('../../mobile/assets/fonts/Figtree-Medium.ttf');
}

@font-face {
  font-family: Figtree-SemiBold;
  src: url('../../mobile/assets/fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: Figtree-Bold;
  src: url('../../mobile/assets/fonts/Figtree-Bold.ttf');
}
