@import "./controls.css";
@import "./layout.css";

@font-face {
  font-family: Onest;
  font-weight: 400;
  src: url("@expo-google-fonts/onest/400Regular/Onest_400Regular.ttf");
}

@font-face {
  font-family: Onest;
  font-weight: 600;
  src: url("@expo-google-fonts/onest/600SemiBold/Onest_600SemiBold.ttf");
}

@font-face {
  font-family: Onest;
  font-weight: 800;
  src: url("@expo-google-fonts/onest/800ExtraBold/Onest_800ExtraBold.ttf");
}

/* The colour variables come from popup/Theme.tsx. */
:root {
  --radius: 14px;
  color-scheme: light dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--canvas);
  color: var(--text);
  font:
    16px/22px Onest,
    sans-serif;
  overflow-wrap: anywhere;
}

strong,
label {
  font-weight: 600;
}

:focus-visible {
  outline: 2px solid var(--ink);
  outline-offset: 2px;
}
